import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Card, Icon, Row, Text, useNameShortener } from '@/components/ui';
import type { Tone } from '@/constants/colours';
import { getDivisionColour } from '@/constants/divisionColours';
import { RADIUS, SPACE } from '@/constants/layout';
import { estimateWidth } from '@/core/text/textLayout';
import {
  getPlayedWinnerIndex,
  isDisputed,
  isInPlay,
  isSettled,
  needsStateLabel,
} from '@/core/tournament/view/queries';
import { getDisplayedScore } from '@/core/tournament/view/score';
import type { FixtureView } from '@/core/tournament/view/types';
import { dotted, dropTrailingParts, pairingText } from '@/lib/i18n/text';
import {
  getClashText,
  getFixtureTitle,
  getSideName,
  getStateName,
} from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useFontScale } from '@/lib/theme/fontScale';
import { usePalette } from '@/lib/theme/usePalette';
import { DutyLine, getTileDutyProps, TILE_TEXT } from '../fixture/DutyLine';
import { getScoreWidth } from '../fixture/scoreWidth';
import { useFixtureWords } from '../fixture/useFixtureWords';
import { useScope } from '../scope';
import { useClashes } from '../useClashes';

const CAPTION_FONT_SIZE = 12;
/** The caption's icons, with their gaps. */
const WARNING_WIDTH = 18;
const STATE_MARK_WIDTH = 16;

type Props = {
  fixture: FixtureView;
  /** The tone of the outline that marks a selection or a drop target. */
  highlight?: Tone;
  /** For a fixture outside the filter: the tile shows only that its slot is taken. */
  isFilteredOut?: boolean;
  onPress?: () => void;
  /** The width that `style` gives the tile. */
  width: number;
  style: StyleProp<ViewStyle>;
};

export function PlannerTile({ fixture, highlight, isFilteredOut, onPress, width, style }: Props) {
  const { t } = useWords();
  const palette = usePalette();
  const { divisions } = useScope().view;
  const { when, where, who, getRoundPath, getDutyText } = useFixtureWords();
  const clashes = useClashes().get(fixture.id) ?? [];
  const teams = who(fixture);
  const score = getDisplayedScore(fixture);
  const winnerIndex = getPlayedWinnerIndex(fixture);
  const stateName = needsStateLabel(fixture) && getStateName(t, fixture);
  const stateTone = isDisputed(fixture) ? 'accent' : isInPlay(fixture) ? 'live' : 'muted';
  const divisionColour = getDivisionColour(
    divisions.findIndex(({ id }) => id === fixture.divisionId),
  );
  const innerWidth = width - SPACE.md - SPACE.sm - 2;
  const nameProps = { ...TILE_TEXT, variant: 'label' as const, style: styles.team };
  const shortenName = useNameShortener({ ...nameProps, width: innerWidth - getScoreWidth(score) });
  const shortenDutyName = useNameShortener(getTileDutyProps(innerWidth));
  const dutyName = fixture.duty && getSideName(t, fixture.duty);
  const captionEm = CAPTION_FONT_SIZE * Math.min(useFontScale(), TILE_TEXT.maxFontSizeMultiplier);
  const iconsWidth = (clashes.length > 0 ? WARNING_WIDTH : 0) + (stateName ? STATE_MARK_WIDTH : 0);
  const caption = dropTrailingParts(
    dotted(String(fixture.number), getRoundPath(fixture)),
    (innerWidth - iconsWidth) / captionEm - estimateWidth(stateName || '', 'body'),
  );
  // It starts with the visible text in its order, so that voice control finds the tile (WCAG 2.5.3).
  const label = dotted(
    getFixtureTitle(t, fixture),
    ...caption.split(' · ').slice(1),
    stateName,
    pairingText(
      teams.map(({ name }, index) => ({
        name: score ? `${shortenName(name)} ${score[index]}` : shortenName(name),
      })),
    ),
    dutyName ? `${shortenDutyName(dutyName)} (${t('fixture.dutyTeam')})` : getDutyText(fixture),
    ...teams.map(({ name }) => shortenName(name) !== name && name),
    dutyName && shortenDutyName(dutyName) !== dutyName && getDutyText(fixture),
    !caption.endsWith(getRoundPath(fixture)) && getRoundPath(fixture),
    when(fixture),
    where(fixture),
    ...clashes.map((clash) => getClashText(t, clash)),
  );

  return (
    <Card
      aria-label={onPress && label}
      onPress={onPress}
      style={[
        styles.tile,
        style,
        isFilteredOut && styles.filteredOut,
        clashes.length > 0 && { borderColor: palette.live },
        highlight && {
          borderColor: palette[highlight],
          boxShadow: `inset 0 0 0 1px ${palette[highlight]}`,
        },
      ]}
    >
      {divisions.length > 1 && !isFilteredOut && (
        <View style={[styles.divisionMark, { backgroundColor: divisionColour }]} />
      )}
      <Row gap="xs">
        {clashes.length > 0 && <Icon name="warning" size={14} tone="live" />}
        <Text variant="caption" tone="muted" grow style={styles.caption} {...TILE_TEXT}>
          {caption}
        </Text>
        {isInPlay(fixture) && <Icon name="ellipse" size={8} tone="live" />}
        {!!stateName && (
          <Text
            variant="label"
            tone={stateTone}
            style={[styles.caption, styles.state]}
            {...TILE_TEXT}
          >
            {stateName}
          </Text>
        )}
      </Row>
      {!isFilteredOut &&
        teams.map(({ name, colour }, index) => {
          const tone = !colour || (isSettled(fixture) && index !== winnerIndex) ? 'muted' : 'text';
          return (
            <Row key={index}>
              <Text {...nameProps} tone={tone} grow>
                {shortenName(name)}
              </Text>
              {score && (
                <Text variant="score" tone={tone} style={styles.score} {...TILE_TEXT}>
                  {score[index]}
                </Text>
              )}
            </Row>
          );
        })}
      {!isFilteredOut && <DutyLine fixture={fixture} tileWidth={innerWidth} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    gap: 0,
    overflow: 'hidden',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.inner,
  },
  filteredOut: { backgroundColor: 'transparent' },
  divisionMark: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  caption: { fontSize: CAPTION_FONT_SIZE, lineHeight: 16 },
  state: { flexShrink: 0, maxWidth: '65%' },
  team: { lineHeight: 20 },
  score: { fontSize: 17, lineHeight: 20, paddingRight: 2 },
});
