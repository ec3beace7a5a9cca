import type { Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { RADIUS } from '@/constants/layout';
import type { Report } from '@/lib/report/parts';
import { usePalette } from '@/lib/theme/usePalette';
import { ZoomableFrame } from './ZoomableFrame';

type Props = { title: string; report: Report; frameRef: Ref<HTMLIFrameElement> };

/** The pages as they will print, fitted to the screen's width. A phone's web view zooms by pinch. */
export function ReportPreview({ title, report, frameRef }: Props) {
  const palette = usePalette();
  return (
    <View style={[styles.paper, { borderColor: palette.line }]}>
      {Platform.OS === 'web' ? (
        <ZoomableFrame key={report.fileName} title={title} report={report} frameRef={frameRef} />
      ) : (
        <WebView
          accessibilityLabel={title}
          source={{ html: report.html }}
          originWhitelist={['*']}
          javaScriptEnabled={false}
          dataDetectorTypes={['none']}
          textZoom={100}
          setBuiltInZoomControls
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { flex: 1, overflow: 'hidden', borderWidth: 1, borderRadius: RADIUS.inner },
});
