import { useState } from 'react';
import { Chip } from '@/components/ui';
import type { Matter } from '@/core/tournament/matters';
import { dotted } from '@/lib/i18n/text';
import { getFixtureTitle, getStateName } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';
import { MatterSheet } from './MatterSheet';

/** Up to this many disputed matches get a chip each. */
const MAX_DISPUTE_CHIPS = 3;

function MatterChip({ matter }: { matter: Matter }) {
  const { t } = useWords();
  const { showOptions } = useScope();
  const [isOpen, setIsOpen] = useState(false);
  const { kind, fixtures } = matter;

  if (kind === 'disputed' && fixtures.length <= MAX_DISPUTE_CHIPS) {
    return fixtures.map((fixture) => (
      <Chip
        key={fixture.id}
        label={dotted(getStateName(t, fixture), getFixtureTitle(t, fixture))}
        onPress={() => showOptions(fixture.id)}
      />
    ));
  }
  return (
    <>
      <Chip
        icon="warning-outline"
        label={dotted(t(`dashboard.matter.${kind}`), String(fixtures.length))}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MatterSheet matter={matter} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export const MatterChips = ({ matters }: { matters: Matter[] }) =>
  matters.map((matter) => <MatterChip key={matter.kind} matter={matter} />);
