import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_WIDTH, RADIUS, SPACE } from '@/constants/layout';
import { Dialog } from './Dialog';
import { Notice } from './Notice';
import { hideToast, raiseSheet, useOverlays } from './overlays';

const readingTime = (message: string) => 2500 + message.length * 50;

/**
 * Shows the toast and the question. The root has one host and each sheet another, because on a
 * phone nothing outside an open modal can be drawn over it.
 */
export function OverlayHost({ sheet }: { sheet?: string }) {
  const { top } = useSafeAreaInsets();
  const { sheets, toast, question } = useOverlays();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, readingTime(toast.message));
    return () => clearTimeout(timer);
  }, [toast]);

  useEffect(() => (sheet ? raiseSheet(sheet) : undefined), [sheet]);

  if (sheets.at(-1) !== sheet) return null;
  return (
    <>
      {question && <Dialog {...question} />}
      {toast && (
        <View style={[styles.strip, { top: top + SPACE.sm }]}>
          <View style={styles.toast}>
            <Notice {...toast} silent />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: MAX_WIDTH.dialog,
    borderRadius: RADIUS.control,
    boxShadow: '0 4px 20px rgba(0, 0, 0, 0.35)',
  },
});
