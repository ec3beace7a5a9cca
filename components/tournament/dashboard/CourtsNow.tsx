import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, Card, Column, Row, SectionTitle, Text } from '@/components/ui';
import { MAX_WIDTH, RADIUS, SPACE } from '@/constants/layout';
import type { Court } from '@/core/schemas/tournament';
import { getCourtStatus } from '@/core/tournament/view/queries';
import { getCourtLabel } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { FixtureTile } from '../fixture/FixtureTile';
import { useScope } from '../scope';

function CourtTile({ court }: { court: Court }) {
  const { t } = useWords();
  const { live, next } = getCourtStatus(useScope().view.fixtures, court.number);
  const fixture = live ?? next;
  const title = getCourtLabel(t, court);
  if (fixture) return <FixtureTile fixture={fixture} title={title} style={styles.tile} />;
  return (
    <Card style={[styles.tile, styles.free]}>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {title}
      </Text>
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

  return (
    <Column role="region" aria-label={t('dashboard.courts')} style={styles.section}>
      <SectionTitle title={t('dashboard.courts')}>
        <Text variant="caption" tone="muted">
          {t('organizer.progress', view.progress)}
        </Text>
      </SectionTitle>
      <Row wrap style={styles.grid}>
        {(expanded ? courts : courts.slice(0, fitting)).map((court) => (
          <CourtTile key={court.id} court={court} />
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
  tile: { flexGrow: 1, flexBasis: 160 },
  free: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
});
