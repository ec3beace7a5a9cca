import { useState } from 'react';
import { Segmented } from '@/components/ui';
import { needsNewLineup } from '@/core/match/lineup';
import { SIDES, type Side } from '@/core/match/sides';
import { useWords } from '@/lib/i18n/useWords';
import { TeamLineup } from './TeamLineup';
import type { OpeningDraft } from './openingDraft';

const LONGEST_NAME = 20;

/** Leaves room in a tab for the count after it. */
function shortened(name: string) {
  const letters = [...name];
  return letters.length > LONGEST_NAME ? `${letters.slice(0, LONGEST_NAME - 1).join('')}…` : name;
}

export function LineupEditor({ draft }: { draft: OpeningDraft }) {
  const { t } = useWords();
  const [shown, setShown] = useState<Side>(
    draft.invalidSide ?? SIDES.find((side) => needsNewLineup(draft.state, side)) ?? 'A',
  );
  const { teams, format } = draft.state;
  if (format.scoreOnly) return null;
  const options = SIDES.map((side) => {
    const placed = draft.opening.lineups[side].positions.length;
    const label = `${shortened(teams[side].name)} ${placed}/${format.playersOnCourt}`;
    return { value: side, label };
  });
  return (
    <>
      <Segmented tabs label={t('tabs.teams')} options={options} value={shown} onChange={setShown} />
      <TeamLineup key={shown} draft={draft} side={shown} />
    </>
  );
}
