import { useState, type Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { RADIUS } from '@/constants/layout';
import { PAPER } from '@/lib/report/paper';
import { usePalette } from '@/lib/theme/usePalette';

type Props = { title: string; html: string; frameRef: Ref<HTMLIFrameElement> };

/** The page as it will print, fitted to the screen's width. */
export function ReportPreview({ title, html, frameRef }: Props) {
  const palette = usePalette();
  const [room, setRoom] = useState<{ width: number; height: number }>(PAPER.pixels);
  const scale = room.width / PAPER.pixels.width || 1;
  return (
    <View style={[styles.paper, { borderColor: palette.line }]}>
      {Platform.OS === 'web' ? (
        <View style={styles.room} onLayout={(event) => setRoom(event.nativeEvent.layout)}>
          <iframe
            ref={frameRef}
            title={title}
            srcDoc={html}
            style={{
              position: 'absolute',
              width: PAPER.pixels.width,
              height: room.height / scale,
              border: 0,
              transform: `scale(${scale})`,
              transformOrigin: 'top left',
            }}
          />
        </View>
      ) : (
        <WebView
          accessibilityLabel={title}
          source={{ html }}
          originWhitelist={['*']}
          javaScriptEnabled={false}
          dataDetectorTypes={['none']}
          textZoom={100}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { flex: 1, overflow: 'hidden', borderWidth: 1, borderRadius: RADIUS.inner },
  room: { flex: 1 },
});
