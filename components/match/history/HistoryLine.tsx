import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Icon, TeamMark, Text, Touchable } from '@/components/ui';
import { SPACE, TOUCH } from '@/constants/layout';
import type { SkippedEvent } from '@/core/log/refusal';
import type { HistoryEntry } from '@/core/match/replay';
import { opponentOf, scoreText } from '@/core/match/sides';
import type { MatchState } from '@/core/match/state';
import { eventText } from '@/lib/i18n/eventWords';
import {
  consequenceTexts,
  entryText,
  refusalText,
  teamNamedBy,
  type Names,
} from '@/lib/i18n/matchWords';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';
import { latestSet } from '../board/shown';
import { Cards } from '../Cards';
import type { OpenSheet, SheetRequest } from '../desk';

function correctionFor(state: MatchState, entry: HistoryEntry): SheetRequest | null {
  const { action, set, mark } = entry;
  if (mark === 'struck' || !state.openings[set]) return null;
  if (action.type === 'matchStart' || action.type === 'setStart') return { kind: 'opening', set };
  if (action.type !== 'point' || set !== latestSet(state)) return null;
  return { kind: 'rally', entry, winner: opponentOf(action.team) };
}

type EntryProps = { state: MatchState; entry: HistoryEntry; open: OpenSheet };

export function EntryLine({ state, entry, open }: EntryProps) {
  const { t } = useWords();
  const { teams, left } = state;
  const { action, mark } = entry;
  const side = teamNamedBy(action);
  const correction = correctionFor(state, entry);
  return (
    <Line
      colour={side ? teams[side].colour : undefined}
      score={scoreText(entry.score, left)}
      text={entryText(t, teams, entry)}
      notes={consequenceTexts(t, teams, entry)}
      mark={mark}
      onPress={correction && (() => open(correction))}
    >
      {action.type === 'sanction' && <Cards kind={action.payload.kind} />}
      {correction && <Icon name="pencil" size={16} tone="muted" />}
    </Line>
  );
}

export function SkippedLine({ teams, event, refusal }: SkippedEvent & { teams: Names }) {
  const { t } = useWords();
  return (
    <Line
      score="—"
      text={eventText(t, teams, event)}
      notes={[refusalText(t, refusal)]}
      mark="skipped"
    />
  );
}

type LineProps = {
  colour?: string;
  score: string;
  text: string;
  notes: string[];
  mark: HistoryEntry['mark'] | 'skipped';
  onPress?: (() => void) | null;
  children?: ReactNode;
};

function Line({ colour, score, text, notes, mark, onPress, children }: LineProps) {
  const { t } = useWords();
  const style = [styles.line, { borderColor: usePalette().line }];
  const counts = mark !== 'struck' && mark !== 'skipped';
  const content = (
    <>
      <TeamMark colour={colour} />
      <Text variant="strong" tabular style={styles.score}>
        {score}
      </Text>
      <View style={styles.words}>
        <Text tone={counts ? 'text' : 'muted'} style={!counts && styles.struck}>
          {text}
        </Text>
        {notes.length > 0 && (
          <Text variant="caption" tone="accent">
            {notes.join('\n')}
          </Text>
        )}
        {mark && (
          <View style={styles.mark}>
            <Badge label={t(`match.history.${mark}`)} tone={counts ? 'violet' : 'live'} />
          </View>
        )}
      </View>
      {children}
    </>
  );
  if (!onPress)
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  return (
    <Touchable accessibilityHint={t('match.correct.title')} onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: TOUCH,
    paddingVertical: SPACE.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  score: { minWidth: 52, flexShrink: 0 },
  words: { flex: 1, gap: 2 },
  struck: { textDecorationLine: 'line-through' },
  mark: { alignItems: 'flex-start' },
});
