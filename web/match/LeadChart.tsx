import { useState } from 'react';
import { leadChart } from '@/core/match/leadChart';
import { SIDES, type Sides } from '@/core/match/sides';
import type { PublicStatistics } from '@/core/public/statistics';
import type { PublicTeam } from '@/core/public/types';
import { usePage } from '../pageContext';
import { Section } from '../ui/Section';
import { Tabs } from '../ui/Tabs';
import { TeamRow } from '../ui/TeamRow';

interface Props extends Pick<PublicStatistics, 'sets'> {
  teams: Sides<PublicTeam>;
}

/** It follows the latest set until the spectator picks one. */
export function LeadChart({ sets, teams }: Props) {
  const { t } = usePage();
  const [picked, setPicked] = useState<number>();
  const shown = sets.find(({ set }) => set === picked) ?? sets[sets.length - 1];
  if (!shown) return null;

  const { viewBox, axis, bars, biggest } = leadChart(shown.leads);
  const tabs = sets.map(({ set }) => ({ key: set, label: t('stats.set', { set }) }));
  const [above, below] = SIDES.map((side) => (
    <TeamRow key={side} team={teams[side]}>
      <span className="caption">{t('spectator.biggestLead', { lead: biggest[side] })}</span>
    </TeamRow>
  ));
  return (
    <Section title={t('stats.whoLed')}>
      <div className="card chart">
        <Tabs tabs={tabs} chosen={shown.set} onChoose={setPicked}>
          {above}
          <svg viewBox={viewBox} preserveAspectRatio="none" aria-hidden>
            <path d={axis} />
            {SIDES.map((side) => (
              <path key={side} d={bars[side]} fill={teams[side].colour} />
            ))}
          </svg>
          {below}
        </Tabs>
      </div>
    </Section>
  );
}
