import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui';

/** A sheet's two buttons. */
export function ButtonPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }) {
  return (
    <Row style={styles.pair}>
      <Column grow>{first}</Column>
      <Column grow>{second}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'stretch' } });
