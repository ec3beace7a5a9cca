import { useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Row } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useMeasuredSize } from '@/lib/hooks/useMeasuredSize';
import { useWords } from '@/lib/i18n/useWords';
import type { Report } from '@/lib/report/parts';

const ZOOM_FACTOR = 1.5;
const MAX_ZOOM_LEVEL = 4;

type Props = { title: string; report: Report; frameRef: Ref<HTMLIFrameElement> };

/** A browser's preview. At zoom level 0 a page is as wide as the view; above it the frame scrolls. */
export function ZoomableFrame({ title, report: { html, paper }, frameRef }: Props) {
  const { t } = useWords();
  const { ref, size: viewSize = paper.pixels, onLayout } = useMeasuredSize();
  const [zoomLevel, setZoomLevel] = useState(0);
  const scale = (viewSize.width / paper.pixels.width) * ZOOM_FACTOR ** zoomLevel;
  return (
    <View ref={ref} style={styles.view} onLayout={onLayout}>
      <iframe
        ref={frameRef}
        title={title}
        srcDoc={html}
        style={{
          position: 'absolute',
          width: viewSize.width / scale,
          height: viewSize.height / scale,
          border: 0,
          transform: `scale(${scale})`,
          transformOrigin: 'top left',
        }}
      />
      <Row style={styles.controls}>
        <IconButton
          filled
          repeatable
          icon="remove"
          label={t('report.zoomOut')}
          onPress={() => setZoomLevel(Math.max(0, zoomLevel - 1))}
        />
        <IconButton
          filled
          repeatable
          icon="add"
          label={t('report.zoomIn')}
          onPress={() => setZoomLevel(Math.min(MAX_ZOOM_LEVEL, zoomLevel + 1))}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  controls: { position: 'absolute', right: SPACE.md, bottom: SPACE.md },
});
