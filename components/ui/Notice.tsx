import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { washOf } from '@/constants/colours';
import { RADIUS, SPACE } from '@/constants/layout';
import { usePalette } from '@/lib/theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Row';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const KINDS = {
  info: { tone: 'violet', icon: 'information-circle' },
  success: { tone: 'fine', icon: 'checkmark-circle' },
  warning: { tone: 'accent', icon: 'warning' },
  error: { tone: 'live', icon: 'alert-circle' },
} as const;

export type NoticeKind = keyof typeof KINDS;

type Props = {
  kind?: NoticeKind;
  icon?: IconName;
  title?: string;
  message: string;
  /** Skips the screen reader announcement, for a caller that makes its own. */
  silent?: boolean;
  children?: ReactNode;
};

export function Notice({ kind = 'info', icon, title, message, silent, children }: Props) {
  const palette = usePalette();
  const { tone, icon: defaultIcon } = KINDS[kind];
  const announcement = title ? `${title}\n${message}` : message;
  useAnnouncement(silent || kind === 'info' ? undefined : announcement);
  return (
    <Column style={[styles.notice, { backgroundColor: washOf(palette, tone) }]}>
      <Row role={kind === 'error' || kind === 'warning' ? 'alert' : 'status'} style={styles.line}>
        <Icon name={icon ?? defaultIcon} tone={tone} />
        <Column gap="xs" grow>
          {!!title && <Text variant="strong">{title}</Text>}
          <Text>{message}</Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.md, borderRadius: RADIUS.control },
  line: { alignItems: 'flex-start' },
});
