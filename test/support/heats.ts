import { randomUUID } from 'node:crypto';
import { teamColourAt } from '@/constants/colours';
import { Table } from './table';

export function startHeatOf(names: string[], target = 15) {
  const pairs = names.map((name, seed) => ({ id: randomUUID(), name, colour: teamColourAt(seed) }));
  return new Table().press({ type: 'matchStart', payload: { pairs, target } });
}
