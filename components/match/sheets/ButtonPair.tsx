import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, ControlRow } from '@/components/ui';
import { useIsTextEnlarged } from '@/lib/theme/fontScale';

/** A sheet's two buttons. They are equally wide, unless enlarged text needs their natural widths. */
export function ButtonPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }) {
  const style = useIsTextEnlarged() ? styles.naturalWidth : styles.equalWidth;
  return (
    <ControlRow style={styles.pair}>
      <Column style={style}>{first}</Column>
      <Column style={style}>{second}</Column>
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'stretch' },
  equalWidth: { flex: 1 },
  naturalWidth: { flexGrow: 1, maxWidth: '100%' },
});
