import { useState } from 'react';
import { scoreText, type Sides } from '@/core/match/sides';
import type { HistoryLine, PublicTeam } from '@/core/public/types';
import { consequenceTexts, entryText, teamNamedBy } from '@/lib/i18n/matchWords';
import { dotted } from '@/lib/i18n/text';
import { usePage } from '../pageContext';
import { Section } from '../ui/Section';
import { Swatch } from '../ui/TeamRow';

const FIRST_LINES = 8;
const MORE_LINES = 60;

interface Props {
  history: HistoryLine[];
  teams: Sides<PublicTeam>;
}

export function History({ history, teams }: Props) {
  const { t } = usePage();
  const [count, setCount] = useState(FIRST_LINES);
  const newestFirst = history.slice(-count).reverse();
  return (
    <Section title={t('match.history.title')}>
      <div className="card flush">
        <ol className="rows history">
          {newestFirst.map((line, index) => (
            <Line key={history.length - index} line={line} teams={teams} />
          ))}
        </ol>
        {history.length > count && (
          <button className="more" onClick={() => setCount(count + MORE_LINES)}>
            {t('spectator.showMore')}
          </button>
        )}
      </div>
    </Section>
  );
}

function Line({ line, teams }: Pick<Props, 'teams'> & { line: HistoryLine }) {
  const { t } = usePage();
  const { action, set, score, mark } = line;
  const side = teamNamedBy(action);
  const notes = dotted(mark && t(`match.history.${mark}`), ...consequenceTexts(t, teams, line));
  return (
    <li>
      <Swatch colour={side ? teams[side].colour : undefined} />
      <b>{scoreText(score)}</b>{' '}
      <div className="grow">
        <p data-mark={mark}>{entryText(t, teams, { action, event: { set } })}</p>
        {notes && <p className="note">{notes}</p>}
      </div>
    </li>
  );
}
