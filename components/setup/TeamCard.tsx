import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, Card, ControlRow, IconButton, Notice, Select, TeamLine } from '@/components/ui';
import { getMinPlayers } from '@/core/match/roster';
import type { Side } from '@/core/match/sides';
import { checkRoster } from '@/core/team/checkRoster';
import { getViolationText } from '@/lib/i18n/matchWords';
import { namedPerson } from '@/lib/i18n/playerWords';
import { useWords } from '@/lib/i18n/useWords';
import { enteredTeam, type SetupValues } from './setupForm';
import { ShirtsSheet } from './ShirtsSheet';
import { TeamChoice } from './TeamChoice';

type Props = {
  control: Control<SetupValues>;
  side: Side;
  /** A fixture's teams are given by the draw. */
  fixed: boolean;
  /** The size of the roster, with the numbers typed into the lineup. */
  playerCount: number;
};

export function TeamCard({ control, side, fixed, playerCount }: Props) {
  const { t } = useWords();
  const [numbering, setNumbering] = useState(false);
  const { value: entry, onChange } = useController({ control, name: `teams.${side}` }).field;
  const { value: format, onChange: setFormat } = useController({ control, name: 'format' }).field;
  const team = enteredTeam(t, side, entry, format);
  const violation = !format.scoreOnly && checkRoster(entry.players);
  const shirts = {
    icon: 'shirt-outline',
    label: t('setup.shirts'),
    onPress: () => setNumbering(true),
  } as const;

  return (
    <Card role="group" aria-label={t(`setup.team${side}`)}>
      {fixed ? (
        <TeamLine name={team.name} colour={team.colour} />
      ) : (
        <TeamChoice control={control} side={side} />
      )}
      {violation && (
        <Notice kind="error" message={getViolationText(t, violation)}>
          <Button {...shirts} />
        </Notice>
      )}
      {!violation && !format.scoreOnly && entry.players.length > 0 && (
        <ControlRow style={styles.captain}>
          <Select
            grow
            label={t('team.roles.captain')}
            options={team.players.map(({ number, libero }) => ({
              value: number,
              label: namedPerson(t, team, number),
              hint: libero ? t('team.roles.libero') : undefined,
            }))}
            value={team.captain}
            onChange={(captain) => onChange({ ...entry, captain })}
          />
          <IconButton filled {...shirts} />
        </ControlRow>
      )}
      {playerCount < getMinPlayers(format) && (
        <Notice
          kind="warning"
          message={t('setup.shortRoster', { players: playerCount, needed: getMinPlayers(format) })}
        >
          <Button
            label={t('setup.playShortHanded')}
            onPress={() => setFormat({ ...format, minPlayersOnCourt: Math.max(1, playerCount) })}
          />
        </Notice>
      )}
      {numbering && (
        <ShirtsSheet team={entry} onChange={onChange} onClose={() => setNumbering(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ captain: { alignItems: 'flex-end' } });
