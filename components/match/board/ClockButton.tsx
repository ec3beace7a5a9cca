import { StyleSheet } from 'react-native';
import { Icon, Row, Text, Touchable, useAnnouncement, type IconName } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { scaleType } from '@/constants/type';
import type { Clock } from '@/core/match/clock';
import { clockText } from '@/lib/i18n/clockText';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';
import type { Desk } from '../desk';
import { ONE_LINE } from './fit';
import { useCountdown } from './useCountdown';

export const CLOCK_WIDTH = 92;

type Props = Pick<Desk, 'match' | 'press' | 'open'> & { clock: Clock; scale: number };

/** The playing time left. A tap pauses or restarts it, and at zero offers to end play. */
export function ClockButton(props: Props) {
  const { t } = useWords();
  const { clock, scale, press } = props;
  const seconds = Math.ceil(clock.remainingMs / 1000);
  if (clock.runningSince)
    return <RunningClock {...props} since={clock.runningSince} seconds={seconds} />;
  return (
    <ClockFace
      label={t('match.clock.resume')}
      icon="play"
      seconds={seconds}
      scale={scale}
      isHighlighted
      onPress={() => press({ type: 'clock', payload: { kind: 'resume' } })}
    />
  );
}

function RunningClock({
  match,
  press,
  open,
  scale,
  since,
  seconds,
}: Props & { since: string; seconds: number }) {
  const { t } = useWords();
  const secondsLeft = useCountdown(since, seconds);
  useAnnouncement(secondsLeft === 0 ? t('event.setEnd.time') : undefined);
  if (secondsLeft > 0) {
    const pauseClock = () => press({ type: 'clock', payload: { kind: 'pause' } });
    return (
      <ClockFace
        label={t('match.clock.pause')}
        icon="pause"
        seconds={secondsLeft}
        scale={scale}
        onPress={pauseClock}
      />
    );
  }
  const ending = match.state.format.timeLimit?.scope === 'match' ? 'matchTime' : 'time';
  return (
    <ClockFace
      label={t('match.clock.end')}
      seconds={0}
      scale={scale}
      isHighlighted
      onPress={() => open({ kind: 'ending', ending })}
    />
  );
}

type FaceProps = {
  /** What a tap does. It is displayed if there is no `icon`. */
  label: string;
  icon?: IconName;
  seconds: number;
  scale: number;
  isHighlighted?: boolean;
  onPress: () => unknown;
};

function ClockFace({ label, icon, seconds, scale, isHighlighted, onPress }: FaceProps) {
  const palette = usePalette();
  const colour = isHighlighted ? palette.onAccent : palette.text;
  const backgroundColor = isHighlighted ? palette.accentFill : palette.raised;
  return (
    <Touchable
      aria-label={icon && dotted(label, clockText(seconds))}
      onPress={onPress}
      style={[styles.button, { backgroundColor, minWidth: CLOCK_WIDTH * scale }]}
    >
      <Row gap="xs">
        {icon && <Icon name={icon} size={16 * scale} colour={colour} />}
        <Text
          variant="score"
          colour={colour}
          allowFontScaling={false}
          style={scaleType(icon ? 'score' : 'heading', scale)}
        >
          {clockText(seconds)}
        </Text>
      </Row>
      {!icon && (
        <Text variant="label" colour={colour} {...ONE_LINE} style={scaleType('label', scale)}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.card,
  },
});
