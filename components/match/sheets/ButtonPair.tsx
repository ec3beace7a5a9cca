import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui';
import { TapShield } from '../board/TapShield';

/** A sheet's two buttons. They appear where the finger has just been, so they wait a moment. */
export function ButtonPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }) {
  return (
    <Row style={styles.pair}>
      <Column grow>{first}</Column>
      <Column grow>{second}</Column>
      <TapShield />
    </Row>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'stretch' } });
