import { useRef, useState } from 'react';
import { StyleSheet, type View } from 'react-native';
import { Button, Column, ControlRow, IconButton, Notice, Row, Text, toast } from '@/components/ui';
import { POSITION_NAMES } from '@/core/match/court';
import { whyIneligible } from '@/core/match/eligibility';
import { previousLineup, rotated } from '@/core/match/lineup';
import { shirtNumbers } from '@/core/match/roster';
import type { Side } from '@/core/match/sides';
import { MAX_ROSTER } from '@/core/schemas/team';
import { getViolationText } from '@/lib/i18n/matchWords';
import { namedPerson } from '@/lib/i18n/playerWords';
import { useWords } from '@/lib/i18n/useWords';
import { AddNumberSheet } from './AddNumberSheet';
import { Bench } from './Bench';
import { CourtPlaces } from './CourtPlaces';
import { benched, placed, type Positions } from './draft';
import type { Point } from './Draggable';
import { Liberos } from './Liberos';
import type { OpeningDraft } from './openingDraft';
import { findPositionAt } from './positionGrid';
import { TypedLineupSheet } from './TypedLineupSheet';

export function TeamLineup({ draft, side }: { draft: OpeningDraft; side: Side }) {
  const { t } = useWords();
  const grid = useRef<View>(null);
  const [chosen, setChosen] = useState(0);
  const [sheet, setSheet] = useState<'positions' | 'addNumber' | null>(null);
  const { state } = draft;
  const { format } = state;
  const team = state.teams[side];
  const { positions, liberos } = draft.lineups[side];
  const previous = previousLineup(state, side);
  const next = positions[chosen] === null ? chosen : positions.indexOf(null);

  const bench = shirtNumbers(team)
    .filter((player) => !positions.includes(player) && !liberos.includes(player))
    .map((value) => {
      const violation = whyIneligible(state, side, value);
      const disabledReason = violation && getViolationText(t, violation);
      return { value, label: namedPerson(t, team, value), disabledReason };
    });

  const gapReasons = positions.includes(null)
    ? bench.flatMap(({ disabledReason }) => disabledReason ?? [])
    : [];
  const closeSheet = () => setSheet(null);
  const canAddPlayer = draft.canAddPlayers && team.players.length < MAX_ROSTER;
  const isUnnamed = team.players.every(({ name }) => !name);

  function arrange(changed: Positions, fillNext = 0) {
    draft.editLineup(side, { positions: changed });
    setChosen(fillNext);
  }

  function vacate(index: number) {
    const player = positions[index] ?? null;
    arrange(player === null ? positions : benched(positions, player), index);
  }

  function fill(player: number) {
    if (next < 0) toast(t('lineup.fullHint'));
    else arrange(placed(positions, player, next));
  }

  function drop(player: number, point: Point) {
    const index = grid.current ? findPositionAt(format, grid.current, point) : undefined;
    arrange(index === undefined ? benched(positions, player) : placed(positions, player, index));
  }

  const clear = () => arrange(positions.map(() => null));
  const fillHint = format.rotates
    ? t('lineup.fillHint', { position: POSITION_NAMES[next] ?? '' })
    : t('lineup.orderHint', { order: next + 1 });

  return (
    <Row wrap gap="md" style={styles.panes}>
      <Column style={styles.pane}>
        {gapReasons.length > 0 && <Notice kind="warning" message={gapReasons.join('\n')} />}
        {draft.canAddPlayers && format.rotates && isUnnamed && (
          <Button
            icon="keypad-outline"
            label={t('lineup.typeNumbers')}
            onPress={() => setSheet('positions')}
          />
        )}
        <CourtPlaces
          format={format}
          team={team}
          positions={positions}
          next={next}
          gridRef={grid}
          onPress={vacate}
          onDrop={drop}
        />
        <ControlRow>
          <Button
            grow
            repeatable
            icon="refresh"
            label={t(format.rotates ? 'lineup.rotate' : 'lineup.changeOrder')}
            onPress={() => arrange(rotated(positions))}
          />
          {previous ? (
            <>
              <Button
                grow
                label={t('lineup.sameAs', { set: previous.set })}
                onPress={() => arrange(previous.positions)}
              />
              <IconButton
                filled
                icon="backspace-outline"
                label={t('common.clear')}
                onPress={clear}
              />
            </>
          ) : (
            <Button grow icon="backspace-outline" label={t('common.clear')} onPress={clear} />
          )}
        </ControlRow>
      </Column>
      <Column style={styles.pane}>
        <Bench
          players={bench}
          onPress={fill}
          onDrop={drop}
          onAdd={canAddPlayer ? () => setSheet('addNumber') : undefined}
        />
        <Text variant="caption" tone="muted">
          {next < 0 ? t('lineup.fullHint') : fillHint}
        </Text>
        <Liberos
          liberos={liberos}
          limit={format.maxLiberos}
          bench={bench}
          onChange={(changed) => draft.editLineup(side, { liberos: changed })}
        />
      </Column>
      {sheet === 'positions' && (
        <TypedLineupSheet
          format={format}
          teamName={team.name}
          positions={draft.hasPlaceholderRoster(side) ? positions.map(() => null) : positions}
          onChange={(typed) => draft.typePositions(side, typed)}
          onClose={closeSheet}
        />
      )}
      {sheet === 'addNumber' && (
        <AddNumberSheet
          team={team}
          onAdd={(number) => draft.addPlayer(side, number)}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}

// Court and bench stand side by side where both fit.
const styles = StyleSheet.create({
  panes: { alignItems: 'flex-start' },
  pane: { flexGrow: 1, flexShrink: 1, flexBasis: 256 },
});
