import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, ControlRow } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { ContentWidthContext, useContentWidth } from '@/lib/hooks/useContentWidth';
import { useIsTextEnlarged } from '@/lib/theme/fontScale';

/** A sheet's two buttons. They are equally wide, unless enlarged text needs their natural widths. */
export function ButtonPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }) {
  const style = useIsTextEnlarged() ? styles.naturalWidth : styles.equalWidth;
  const buttonWidth = (useContentWidth() - SPACE.sm) / 2;
  return (
    <ControlRow style={styles.pair}>
      <ContentWidthContext value={buttonWidth}>
        <Column style={style}>{first}</Column>
        <Column style={style}>{second}</Column>
      </ContentWidthContext>
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'stretch' },
  equalWidth: { flex: 1 },
  naturalWidth: { flexGrow: 1, maxWidth: '100%' },
});
