import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH } from '@/constants/layout';
import { useContentWidth } from '@/lib/hooks/useContentWidth';
import { useIsNarrow } from '@/lib/hooks/useIsNarrow';
import { useWords } from '@/lib/i18n/useWords';
import { FittedTitle } from './FittedTitle';
import { IconButton } from './IconButton';
import { NameText } from './NameText';
import { Row } from './Row';

/** Back, or Home for a screen that a link opened. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

type TitleProps = { title: string; subtitle?: string; large?: boolean; lines?: number };

export function Titles({ title, subtitle, large, lines = 1 }: TitleProps) {
  const isNarrow = useIsNarrow();
  const subtitleWidth = useContentWidth() - TOUCH;
  return (
    <View style={styles.titles}>
      <FittedTitle role="heading" title={title} large={large} lines={lines} />
      {!!subtitle && (
        <NameText
          isSentence
          width={subtitleWidth}
          variant="caption"
          tone="muted"
          numberOfLines={isNarrow ? 2 : lines}
          maxFontSizeMultiplier={1.3}
          style={isNarrow && styles.smaller}
        >
          {subtitle}
        </NameText>
      )}
    </View>
  );
}

export type HeaderProps = {
  title: string;
  subtitle?: string;
  /** Icon buttons at the end of the line. */
  actions?: ReactNode;
  /** One of the bottom tabs: a larger title and no way back. */
  tab?: boolean;
  onBack?: () => void;
  /** What follows the actions. */
  children?: ReactNode;
};

export function Header({ title, subtitle, actions, tab, onBack = goBack, children }: HeaderProps) {
  const { t } = useWords();
  return (
    <Row gap="xs" style={styles.header}>
      {!tab && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={onBack}
          style={styles.back}
        />
      )}
      <Titles title={title} subtitle={subtitle} large={tab} />
      {!!actions && <View style={styles.actions}>{actions}</View>}
      {children}
    </Row>
  );
}

// The negative margins line the icons up with the content, rather than their touch targets.
const styles = StyleSheet.create({
  header: { minHeight: 56 },
  titles: { flex: 1 },
  smaller: { fontSize: 12, lineHeight: 14 },
  back: { marginLeft: -SPACE.md },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.md },
});
