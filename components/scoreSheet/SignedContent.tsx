import { FinalScore } from '@/components/result/FinalScore';
import { SanctionList } from '@/components/result/SanctionList';
import { Card, Divider, Row, TeamLine, Text } from '@/components/ui';
import type { Match } from '@/core/match/replay';
import type { Side } from '@/core/match/sides';
import { statisticsOf } from '@/core/match/statistics';
import { EVENT_FIELDS, STAFF_ROLES } from '@/core/schemas/details';
import type { SheetDetails } from '@/core/schemas/scoreSheet';
import { entryText } from '@/lib/i18n/matchWords';
import { namedPerson } from '@/lib/i18n/playerWords';
import { rolesText } from '@/lib/i18n/statisticsWords';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { getMomentText } from './moment';

type Props = { match: Match; details: SheetDetails };

function PersonLine({ text, licence }: { text: string; licence?: string }) {
  return (
    <Row>
      <Text grow>{text}</Text>
      <Text variant="caption" tone="muted" tabular>
        {licence}
      </Text>
    </Row>
  );
}

/** What a captain or coach signs before the match. */
export function SignedRoster({ match, details, side }: Props & { side: Side }) {
  const { t } = useWords();
  const team = match.state.teams[side];
  return (
    <Card>
      <TeamLine name={team.name} colour={team.colour} />
      <Divider />
      {statisticsOf(match).teams[side].players.map((player) => (
        <PersonLine
          key={player.number}
          text={dotted(namedPerson(t, team, player.number), rolesText(t, player))}
          licence={details[`${side}.${player.number}.licence`]}
        />
      ))}
      {STAFF_ROLES.filter((role) => details[`${side}.${role}.name`]).map((role) => (
        <PersonLine
          key={role}
          text={dotted(details[`${side}.${role}.name`], t(`person.${role}`))}
          licence={details[`${side}.${role}.licence`]}
        />
      ))}
    </Card>
  );
}

/** What is signed after the match. */
export function SignedResult({ match, details }: Props) {
  const { t } = useWords();
  const { state, history } = match;
  const notes = history
    .filter(({ action, mark }) => action.type === 'note' && mark !== 'struck')
    .map((entry) => dotted(getMomentText(t, entry, 'A'), entryText(t, state.teams, entry)));
  const lines = [dotted(...EVENT_FIELDS.map((key) => details[key])), ...notes, details.remarks];
  return (
    <>
      <FinalScore match={match} sets={statisticsOf(match).sets} />
      {lines.filter(Boolean).map((line, index) => (
        <Text key={index} variant="caption" tone="muted">
          {line}
        </Text>
      ))}
      <SanctionList state={state} />
    </>
  );
}
