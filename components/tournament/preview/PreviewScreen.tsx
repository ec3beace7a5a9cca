import { router } from 'expo-router';
import { useState } from 'react';
import {
  Button,
  EmptyState,
  IconButton,
  Notice,
  Row,
  Screen,
  Segmented,
  toast,
} from '@/components/ui';
import { findClashes } from '@/core/tournament/timetable/clashes';
import { filterFixtures } from '@/core/tournament/view/queries';
import { isKnownTimeZone } from '@/core/tournament/timeZone';
import { dotted } from '@/lib/i18n/text';
import { getFormatName, getTournamentViolationText } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';
import { Bracket } from '../bracket/Bracket';
import { FixtureList } from '../fixture/FixtureList';
import { useScope } from '../scope';
import { PlanCard } from './PlanCard';
import { PlanSheet } from './PlanSheet';
import { PlanSummary } from './PlanSummary';

const VIEWS = ['schedule', 'bracket'] as const;

/** The schedule as a plan: its times, courts and clashes, and a custom tournament's fixtures. */
export function PreviewScreen() {
  const { t } = useWords();
  const { newId } = useStores();
  const { tournament, view } = useScope();
  const [shown, setShown] = useState<(typeof VIEWS)[number]>('schedule');
  const [editedId, setEditedId] = useState<string>();
  const { id, name, divisions, isLocked, timeZone } = tournament;
  const format = divisions[0]?.format;
  const clashes = findClashes(tournament, view);
  const isCustom = format === 'custom';

  function editFixture(fixtureId: string) {
    if (isKnownTimeZone(timeZone)) setEditedId(fixtureId);
    else toast(getTournamentViolationText(t, { code: 'unknownTimeZone' }), 'error');
  }

  return (
    <Screen
      title={t('preview.title')}
      subtitle={dotted(name, format && getFormatName(t, format))}
      scroll={false}
      actions={
        <IconButton
          icon="people-outline"
          label={t('dashboard.teams')}
          onPress={() => router.navigate(`/tournament/${id}/teams`)}
        />
      }
      footer={
        <Row>
          {isCustom && (
            <Button
              grow
              icon="add"
              label={t('preview.add')}
              disabledReason={isLocked && getTournamentViolationText(t, { code: 'locked' })}
              onPress={() => editFixture(newId())}
            />
          )}
          <Button
            grow
            variant="primary"
            label={t('common.done')}
            onPress={() => router.dismissTo(`/tournament/${id}`)}
          />
        </Row>
      }
    >
      {view.fixtures.some(({ group }) => group === undefined) && (
        <Segmented
          tabs
          label={name}
          options={VIEWS.map((value) => ({ value, label: t(`tournament.${value}`) }))}
          value={shown}
          onChange={setShown}
        />
      )}
      {clashes.size > 0 && (
        <Notice kind="warning" message={t('preview.clashes', { count: clashes.size })} />
      )}
      {shown === 'bracket' ? (
        <Bracket onPick={editFixture} />
      ) : (
        <FixtureList
          fixtures={filterFixtures(view.fixtures)}
          renderCard={(card) => (
            <PlanCard {...card} clashes={clashes.get(card.fixture.id)} onPick={editFixture} />
          )}
          header={<PlanSummary />}
          empty={
            <EmptyState
              icon="construct-outline"
              title={t('home.empty')}
              message={t('tournament.explanation.custom')}
            />
          }
        />
      )}
      {!!editedId && <PlanSheet fixtureId={editedId} onClose={() => setEditedId(undefined)} />}
    </Screen>
  );
}
