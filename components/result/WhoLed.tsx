import { getContrast } from 'color2k';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Card, NameText, Row, SectionTitle, Segmented, Text } from '@/components/ui';
import { SPACE, TOUCH } from '@/constants/layout';
import { leadChart } from '@/core/match/leadChart';
import type { SetRecord } from '@/core/match/setRecord';
import { SIDES, type Side, type Sides } from '@/core/match/sides';
import type { TeamBadge } from '@/core/schemas/team';
import { useWords } from '@/lib/i18n/useWords';
import { useFontScale } from '@/lib/theme/fontScale';
import { usePalette } from '@/lib/theme/usePalette';

const FAINT = 1.5;
/** Roughly what a letter of a tab takes, and what the screen and the card keep for themselves. */
const LETTER_WIDTH = 8;
const MARGINS = 74;

export function WhoLed({ teams, sets }: { teams: Sides<TeamBadge>; sets: SetRecord[] }) {
  const { t } = useWords();
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const [chosen, setChosen] = useState(1);
  const played = sets.filter(({ leads }) => leads.length > 0);
  const shown = played.find(({ set }) => set === chosen) ?? played[0];
  if (!shown) return null;

  const { viewBox, axis, bars, biggest } = leadChart(shown.leads);
  const named = t('stats.set', { set: 1 }).length * LETTER_WIDTH * fontScale + SPACE.md;
  const hasRoomToName = (count: number) =>
    count * named + (played.length - count) * TOUCH <= width - MARGINS;
  const options = played.map(({ set }) => ({
    value: set,
    label: t('stats.set', { set }),
    short: hasRoomToName(set === shown.set ? 1 : played.length) ? undefined : String(set),
  }));
  const visible = (colour: string) =>
    getContrast(colour, palette.card) < FAINT ? palette.muted : colour;
  const caption = (side: Side) => (
    <Row wrap style={styles.caption}>
      <NameText
        variant="label"
        width={width - MARGINS}
        maxFontSizeMultiplier={1.4}
        style={styles.name}
      >
        {teams[side].name}
      </NameText>
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4}>
        {t(biggest[side] ? 'result.biggestLead' : 'result.neverLed', { lead: biggest[side] })}
      </Text>
    </Row>
  );

  return (
    <>
      <SectionTitle title={t('stats.whoLed')} />
      <Card>
        {played.length > 1 && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.tabs}
          >
            <Segmented
              tabs
              label={t('stats.whoLed')}
              options={options}
              value={shown.set}
              onChange={setChosen}
            />
          </ScrollView>
        )}
        {caption('A')}
        <Svg aria-hidden width="100%" height={80} viewBox={viewBox} preserveAspectRatio="none">
          <Path d={axis} stroke={palette.line} vectorEffect="non-scaling-stroke" />
          {SIDES.map((side) => (
            <Path key={side} d={bars[side]} fill={visible(teams[side].colour)} />
          ))}
        </Svg>
        {caption('B')}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { rowGap: 0 },
  name: { flexGrow: 1 },
  tabs: { flexGrow: 1, flexDirection: 'column' },
});
