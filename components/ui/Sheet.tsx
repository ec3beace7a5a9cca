import { useIsFocused } from 'expo-router';
import { useId, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_WIDTH, SPACE } from '@/constants/layout';
import { useWords } from '@/lib/i18n/useWords';
import { Body } from './Body';
import { FullHeightPanel } from './FullHeightPanel';
import { Layer } from './Layer';
import { OverlayHost } from './OverlayHost';
import { useOverlays } from './overlays';
import { SlidingPanel } from './SlidingPanel';
import { confirmDiscard } from './useLeaveGuard';

type Props = {
  open: boolean;
  /** Without it the sheet is a prompt, which only its own buttons end. */
  onClose?: () => void;
  /** For a sheet without `onClose`: handles Android's Back button and the Escape key. */
  onBack?: () => void;
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  /** Full height, whatever it holds. */
  tall?: boolean;
  /** False for a list that scrolls by itself; the sheet is then tall. */
  scroll?: boolean;
  /** Holds typed text, so closing asks first. */
  dirty?: boolean;
  children?: ReactNode;
};

/** Its content exists only while it is open. A sheet that opens over another goes inside it. */
export function Sheet({ open, ...rest }: Props) {
  return open ? <OpenSheet {...rest} /> : null;
}

function OpenSheet(props: Omit<Props, 'open'>) {
  const { onClose, onBack, title, subtitle, footer, tall, scroll = true, dirty, children } = props;
  const { t } = useWords();
  const id = useId();
  const covered = useOverlays(
    ({ sheets, question }) => !!question || sheets.slice(0, -1).includes(id),
  );
  const insets = useSafeAreaInsets();
  // A link can open another screen, and a covered scoreboard can raise a prompt.
  if (!useIsFocused()) return null;

  async function close() {
    if (dirty && !(await confirmDiscard(t))) return false;
    onClose?.();
    return true;
  }

  const Panel = tall || !scroll ? FullHeightPanel : SlidingPanel;
  return (
    <Layer covered={covered} label={title} onClose={close} onBack={onBack}>
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <Panel
          title={title}
          subtitle={subtitle}
          marginTop={insets.top + SPACE.sm}
          onClose={onClose && close}
        >
          <View style={[styles.body, { paddingBottom: insets.bottom }]}>
            <Body scroll={scroll} footer={footer}>
              {children}
            </Body>
          </View>
        </Panel>
      </KeyboardAvoidingView>
      <OverlayHost sheet={id} />
    </Layer>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_WIDTH.sheet,
    pointerEvents: 'box-none',
  },
  body: { flexGrow: 1, flexShrink: 1 },
});
