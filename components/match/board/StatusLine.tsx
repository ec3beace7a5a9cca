import { StyleSheet } from 'react-native';
import { Card, Icon, TeamMark, Text, Touchable } from '@/components/ui';
import { SPACE, TOUCH } from '@/constants/layout';
import { scaleType } from '@/constants/type';
import { awaitedReplacement } from '@/core/match/eligibility';
import { currentNotices, currentPause, type Pause } from '@/core/match/prompts';
import type { Match } from '@/core/match/replay';
import { scoreText } from '@/core/match/sides';
import { effectText, entryText, getPauseText, teamNamedBy } from '@/lib/i18n/matchWords';
import { dotted } from '@/lib/i18n/text';
import type { Translate } from '@/lib/i18n/translate';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';
import { Countdown } from './Countdown';

/** Characters, beyond which a prompt needs smaller type to fit a small phone. */
const LONG_PROMPT = 34;

function promptText(t: Translate, match: Match, pause: Pause | null) {
  const { teams } = match.state;
  const awaited = awaitedReplacement(match.state);
  return dotted(
    awaited && t('refusal.replaceFirst', { player: awaited.player }),
    ...currentNotices(match).map((effect) => effectText(t, teams, effect)),
    pause && getPauseText(t, teams, pause),
  );
}

type Props = {
  match: Match;
  scale: number;
  /** Omits the prompt's icon, to leave room for the clock. */
  isCompact: boolean;
  onHistory: () => void;
};

/**
 * The last action, or in amber what must happen before the next rally. It keeps its place and
 * size, so a prompt never moves a control and never needs dismissing. It opens the history.
 */
export function StatusLine({ match, scale, isCompact, onHistory }: Props) {
  const { t } = useWords();
  const { accentFill, onAccent } = usePalette();
  const { teams, left } = match.state;
  const entry = match.history.at(-1);
  if (!entry) return null;
  const pause = currentPause(match);
  const prompt = promptText(t, match, pause);
  const side = teamNamedBy(entry.action);
  const promptVariant = isCompact || prompt.length > LONG_PROMPT ? 'label' : 'strong';

  return (
    <Card
      role="group"
      aria-label={t('match.statusLine')}
      style={[
        styles.line,
        { height: TOUCH * scale },
        !!prompt && { backgroundColor: accentFill, borderColor: accentFill },
      ]}
    >
      {prompt ? (
        <>
          {!isCompact && (
            <Icon name={pause ? 'timer-outline' : 'megaphone-outline'} colour={onAccent} />
          )}
          <Text
            variant={promptVariant}
            style={scaleType(promptVariant, scale)}
            colour={onAccent}
            grow
            numberOfLines={2}
            allowFontScaling={false}
          >
            {prompt}
          </Text>
          {pause && (
            <Countdown
              since={pause.since}
              seconds={pause.seconds}
              colour={onAccent}
              scale={scale}
            />
          )}
        </>
      ) : (
        <>
          <TeamMark colour={side ? teams[side].colour : undefined} />
          <Text
            variant="strong"
            tabular
            maxFontSizeMultiplier={1.3}
            style={[styles.score, scaleType('strong', scale)]}
          >
            {scoreText(entry.score, left)}
          </Text>
          <Text
            variant="caption"
            tone="muted"
            grow
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
            style={scaleType('caption', scale)}
          >
            {entryText(t, teams, entry)}
          </Text>
        </>
      )}
      <Touchable aria-label={t('match.history.title')} onPress={onHistory} style={styles.whole}>
        <Icon name="list" colour={prompt ? onAccent : undefined} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    paddingRight: 40,
    paddingVertical: 0,
  },
  whole: {
    position: 'absolute',
    inset: -1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACE.md,
  },
  score: { flexShrink: 0 },
});
