import { Column, Divider, ListRow, PlayerDisc, Sheet } from '@/components/ui';
import { placesOf } from '@/core/match/court';
import { checkAction } from '@/core/match/decide';
import { liberoPartners, mayNameLibero } from '@/core/match/libero';
import type { Side } from '@/core/match/sides';
import type { Action } from '@/core/schemas/action';
import { namedPerson } from '@/lib/i18n/playerWords';
import { useWords } from '@/lib/i18n/useWords';
import { playerName } from '../board/shown';
import type { Desk } from '../desk';
import { getDisabledReason } from '../getDisabledReason';
import { finish } from './finish';

/** What can happen to a player tapped in the grid. A libero replacement is the second tap. */
export function PlayerSheet({ side, player, ...desk }: Desk & { side: Side; player: number }) {
  const { t } = useWords();
  const { state } = desk.match;
  const team = state.teams[side];
  const { liberos } = state.courts[side];
  const partners = liberoPartners(state, side, player);
  const regular = placesOf(state, side).find((place) => place.player === player)?.regular ?? player;

  const leaveCourt: Action = {
    type: 'shortHanded',
    team: side,
    payload: { kind: 'leave', player },
  };

  function replacementBy(playerIn: number) {
    const payload = { kind: 'replace', playerIn, playerOut: player } as const;
    const action: Action = { type: 'libero', team: side, payload };
    const reason = getDisabledReason(t, state, action);
    const isLibero = liberos.includes(playerIn);
    const title = t(isLibero ? 'match.libero.on' : 'match.libero.back', { player: playerIn });
    return (
      <ListRow
        key={playerIn}
        leading={<PlayerDisc number={playerIn} libero={isLibero} />}
        title={title}
        subtitle={reason ?? playerName(state, side, playerIn)}
        disabledReason={reason}
        trailing={null}
        onPress={() => finish(desk, action)}
      />
    );
  }

  return (
    <Sheet open onClose={desk.close} title={namedPerson(t, team, player)} subtitle={team.name}>
      <Column gap="xs">
        {partners.map(replacementBy)}
        {partners.length > 0 && <Divider />}
        {state.format.subsPerSet !== null && (
          <ListRow
            icon="swap-vertical"
            title={t('match.sub.player', { player: regular })}
            onPress={() => desk.open({ kind: 'substitution', side, player: regular })}
          />
        )}
        {!checkAction(state, leaveCourt) && (
          <ListRow
            icon="person-remove-outline"
            title={t('match.shortHanded.leave')}
            trailing={null}
            onPress={() => finish(desk, leaveCourt)}
          />
        )}
        <ListRow
          icon="albums-outline"
          title={t('eventType.sanction')}
          onPress={() => desk.open({ kind: 'sanction', side, player })}
        />
        {(liberos.length > 0 || mayNameLibero(state, side)) && (
          <ListRow
            icon="medkit-outline"
            title={t('match.libero.manage')}
            onPress={() => desk.open({ kind: 'liberos', side })}
          />
        )}
      </Column>
    </Sheet>
  );
}
