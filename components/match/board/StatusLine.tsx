import { StyleSheet } from 'react-native';
import { Card, Icon, NameText, Text, Touchable } from '@/components/ui';
import { SPACE, TOUCH } from '@/constants/layout';
import { scaleType } from '@/constants/type';
import { awaitedReplacement } from '@/core/match/eligibility';
import { currentNotices, currentPause } from '@/core/match/prompts';
import type { Match } from '@/core/match/replay';
import { effectText, getPauseText } from '@/lib/i18n/matchWords';
import { dotted } from '@/lib/i18n/text';
import type { Translate } from '@/lib/i18n/translate';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';
import { useMatchSelector, useScoreboard } from '../ScoreboardContext';
import { useBenchSelection } from '../table/BenchSelection';
import { Countdown } from './Countdown';
import { ONE_LINE } from './fit';
import { LastAction } from './LastAction';

/** Characters, beyond which a prompt needs smaller type to fit a small phone. */
const LONG_PROMPT = 34;
const PADDING = { left: SPACE.md, right: 40 };
/** What the prompt's icon and countdown take of the line, with their gaps. */
const ICON_WIDTH = 28;
const COUNTDOWN_WIDTH = 60;

function getPromptText(t: Translate, match: Match) {
  const pause = currentPause(match);
  const { teams } = match.state;
  const awaited = awaitedReplacement(match.state);
  return dotted(
    awaited && t('refusal.replaceFirst', { player: awaited.player }),
    ...currentNotices(match).map((effect) => effectText(t, teams, effect)),
    pause && getPauseText(t, teams, pause),
  );
}

type Props = {
  width: number;
  scale: number;
  /** Omits the prompt's icon, to leave room for the clock. */
  isCompact: boolean;
  /** Above the newest entries, a heading replaces the last action. */
  isHistoryHeading?: boolean;
};

/**
 * The last action, or in amber what must happen before the next rally. It keeps its place and
 * size, so a prompt never moves a control and never needs dismissing. It opens the history.
 */
export function StatusLine({ width, scale, isCompact, isHistoryHeading }: Props) {
  const { t } = useWords();
  const { accentFill, onAccent } = usePalette();
  const { open } = useScoreboard();
  const { selection } = useBenchSelection();
  const pause = useMatchSelector(currentPause);
  const prompt = useMatchSelector((match) =>
    selection
      ? t('match.table.pickPlayerOut', { player: selection.player })
      : getPromptText(t, match),
  );
  const promptVariant = isCompact || prompt.length > LONG_PROMPT ? 'label' : 'strong';
  const innerWidth = width - PADDING.left - PADDING.right - 2;
  const promptWidth =
    innerWidth - (isCompact ? 0 : ICON_WIDTH) - (pause ? COUNTDOWN_WIDTH * scale : 0);

  return (
    <Card
      role="group"
      aria-label={t('match.statusLine')}
      style={[
        styles.line,
        { height: TOUCH * scale },
        isHistoryHeading && styles.heading,
        !!prompt && { backgroundColor: accentFill, borderColor: accentFill },
      ]}
    >
      {!!prompt && (
        <>
          {!isCompact && (
            <Icon name={pause ? 'timer-outline' : 'megaphone-outline'} colour={onAccent} />
          )}
          <NameText
            isSentence
            width={promptWidth}
            variant={promptVariant}
            style={scaleType(promptVariant, scale)}
            colour={onAccent}
            grow
            numberOfLines={2}
            allowFontScaling={false}
          >
            {prompt}
          </NameText>
          {pause && (
            <Countdown
              since={pause.since}
              seconds={pause.seconds}
              colour={onAccent}
              scale={scale}
            />
          )}
        </>
      )}
      {!prompt && isHistoryHeading && (
        <Text variant="section" tone="muted" {...ONE_LINE}>
          {t('match.history.title')}
        </Text>
      )}
      {!prompt && !isHistoryHeading && <LastAction width={innerWidth} scale={scale} />}
      <Touchable
        aria-label={t('match.history.title')}
        onPress={() => open({ kind: 'history' })}
        style={styles.whole}
      >
        <Icon name="list" colour={prompt ? onAccent : undefined} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: PADDING.left,
    paddingRight: PADDING.right,
    paddingVertical: 0,
  },
  whole: {
    position: 'absolute',
    inset: -1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACE.md,
  },
  heading: { borderColor: 'transparent' },
});
