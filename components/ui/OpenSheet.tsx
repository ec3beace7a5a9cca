import { useIsFocused } from 'expo-router';
import { useId } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_WIDTH, SPACE } from '@/constants/layout';
import { useWords } from '@/lib/i18n/useWords';
import { Body } from './Body';
import { FullHeightPanel } from './FullHeightPanel';
import { Layer } from './Layer';
import { OverlayHost } from './OverlayHost';
import { useOverlays } from './overlays';
import type { OpenSheetProps } from './Sheet';
import { SlidingPanel } from './SlidingPanel';
import { confirmDiscard } from './useLeaveGuard';

export function OpenSheet(props: OpenSheetProps) {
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
    <Layer
      Root={GestureHandlerRootView}
      covered={covered}
      label={title}
      onClose={close}
      onBack={onBack}
    >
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
