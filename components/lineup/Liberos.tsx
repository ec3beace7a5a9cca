import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceSheet, IconButton, PlayerDisc, Row, SectionTitle, Touchable } from '@/components/ui';
import { RADIUS } from '@/constants/layout';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import type { BenchPlayer } from './Bench';

type Props = {
  liberos: number[];
  limit: number;
  bench: BenchPlayer[];
  onChange: (liberos: number[]) => void;
};

export function Liberos({ liberos, limit, bench, onChange }: Props) {
  const { t } = useWords();
  const [picking, setPicking] = useState(false);
  if (limit === 0) return null;
  return (
    <>
      <SectionTitle title={t('lineup.liberos')} />
      <Row>
        {liberos.map((player) => (
          <Touchable
            key={player}
            aria-label={dotted(
              t('common.liberoNumber', { number: player }),
              t('lineup.removeLibero', { player }),
            )}
            onPress={() => onChange(liberos.filter((other) => other !== player))}
          >
            <PlayerDisc number={player} libero />
          </Touchable>
        ))}
        {liberos.length < limit && (
          <IconButton
            filled
            icon="add"
            label={t('lineup.addLibero')}
            disabledReason={bench.length === 0 && t('lineup.emptyBench')}
            onPress={() => setPicking(true)}
            style={styles.add}
          />
        )}
      </Row>
      {picking && (
        <ChoiceSheet
          label={t('lineup.addLibero')}
          options={bench}
          value={null}
          onChange={(player) => onChange([...liberos, player])}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ add: { borderRadius: RADIUS.pill } });
