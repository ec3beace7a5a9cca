import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, Card, Column, NameText, Row, SectionTitle, Text } from '@/components/ui';
import { MAX_WIDTH, RADIUS, SPACE } from '@/constants/layout';
import type { Court } from '@/core/schemas/tournament';
import { getCourtStatus } from '@/core/tournament/view/queries';
import { useContentWidth } from '@/lib/hooks/useContentWidth';
import { getCourtLabel } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { FixtureTile } from '../fixture/FixtureTile';
import { useScope } from '../scope';

const MIN_TILE_WIDTH = 160;

function CourtTile({ court, width }: { court: Court; width: number }) {
  const { t } = useWords();
  const { live, next } = getCourtStatus(useScope().view.fixtures, court.number);
  const fixture = live ?? next;
  const title = getCourtLabel(t, court);
  if (fixture)
    return <FixtureTile fixture={fixture} title={title} width={width} style={styles.tile} />;
  return (
    <Card style={[styles.tile, styles.free]}>
      <NameText variant="caption" tone="muted" width={width - 2 * (SPACE.md + 1)} numberOfLines={2}>
        {title}
      </NameText>
      <Text variant="label" tone="fine">
        {t('dashboard.free')}
      </Text>
    </Card>
  );
}

/** What each court has on, or has next. */
export function CourtsNow() {
  const { t } = useWords();
  const { tournament, view } = useScope();
  const [expanded, setExpanded] = useState(false);
  const fitting = useWindowDimensions().width < MAX_WIDTH.screen ? 6 : 12;
  const courts = tournament.courts.filter(
    ({ isClosed, number }) => !isClosed || getCourtStatus(view.fixtures, number).live,
  );
  const rowWidth = useContentWidth(MAX_WIDTH.screen) + SPACE.sm;
  const columnCount = Math.min(courts.length, Math.floor(rowWidth / (MIN_TILE_WIDTH + SPACE.sm)));
  const tileWidth = rowWidth / columnCount - SPACE.sm;

  return (
    <Column role="region" aria-label={t('dashboard.courts')} style={styles.section}>
      <SectionTitle title={t('dashboard.courts')}>
        <Text variant="caption" tone="muted">
          {t('organizer.progress', view.progress)}
        </Text>
      </SectionTitle>
      <Row wrap style={styles.grid}>
        {(expanded ? courts : courts.slice(0, fitting)).map((court) => (
          <CourtTile key={court.id} court={court} width={tileWidth} />
        ))}
      </Row>
      {courts.length > fitting && (
        <Button
          variant="quiet"
          icon={expanded ? 'chevron-up' : 'chevron-down'}
          label={t(expanded ? 'dashboard.fewerCourts' : 'dashboard.allCourts')}
          onPress={() => setExpanded(!expanded)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACE.xs },
  grid: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: MIN_TILE_WIDTH },
  free: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
});
