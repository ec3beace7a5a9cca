import { useState } from 'react';
import { Button, ControlRow, DateTimeField, Notice, Select, Sheet } from '@/components/ui';
import { listOpenCourts } from '@/core/tournament/record';
import { getClashText, getCourtLabel, getFixtureTitle } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useFixtureWords } from '../fixture/useFixtureWords';
import { useScope } from '../scope';
import { useTournamentEdit } from '../useTournamentEdit';
import { CustomSides } from './CustomSides';
import type { Plan } from './plan';
import { usePlanTrial, type PlanTarget } from './usePlanTrial';

/** Sets any day, time and court for a fixture, and the sides of a custom one. */
export function PlanSheet({ onClose, ...target }: PlanTarget & { onClose: () => void }) {
  const { t } = useWords();
  const { tournament, view } = useScope();
  const { pairing, getDivisionName } = useFixtureWords();
  const { applyEdits, confirmEdits } = useTournamentEdit(tournament.id);
  const [changes, setChanges] = useState<Partial<Plan>>({});
  const change = (more: Partial<Plan>) => setChanges({ ...changes, ...more });
  const { plan, isCustom, dayError, edit, refusalText, clashes } = usePlanTrial(target, changes);
  const { fixtureId, stageId } = target;
  const fixture = view.fixtures.find(({ id }) => id === fixtureId);
  const division = view.divisions.find(({ stageIds }) => stageIds.includes(stageId));

  async function savePlan() {
    if (edit && (await applyEdits([edit]))) onClose();
  }

  async function deleteFixture() {
    const question = {
      title: t('home.deleteTitle'),
      confirmLabel: t('common.delete'),
      destructive: true,
    };
    if (await confirmEdits([{ type: 'removeCustomFixture', fixtureId }], question)) onClose();
  }

  return (
    <Sheet
      open
      onClose={onClose}
      dirty={Object.keys(changes).length > 0}
      title={fixture ? getFixtureTitle(t, fixture) : t('home.newMatch')}
      subtitle={fixture ? pairing(fixture) : division && getDivisionName(division.id)}
      footer={
        <>
          {!!refusalText && !dayError && <Notice kind="error" message={refusalText} />}
          <ControlRow>
            {isCustom && fixture && (
              <Button grow variant="danger" label={t('common.delete')} onPress={deleteFixture} />
            )}
            <Button
              grow
              variant="primary"
              label={t('common.save')}
              disabledReason={!edit && (refusalText ?? t('preview.chooseSides'))}
              onPress={savePlan}
            />
          </ControlRow>
        </>
      }
    >
      {isCustom && division && <CustomSides plan={plan} teams={division.teams} onChange={change} />}
      <ControlRow>
        <DateTimeField
          grow
          mode="date"
          label={t('preview.day')}
          error={dayError}
          value={plan.day}
          onChange={(day) => change({ day })}
        />
        <DateTimeField
          grow
          mode="time"
          label={t('preview.time')}
          value={plan.clock}
          onChange={(clock) => change({ clock })}
        />
      </ControlRow>
      <Select
        label={t('preview.court')}
        options={listOpenCourts(tournament).map((court) => ({
          value: court.id,
          label: getCourtLabel(t, court),
        }))}
        value={plan.courtId}
        onChange={(courtId) => change({ courtId })}
      />
      {clashes && (
        <Notice
          kind="warning"
          message={clashes.map((clash) => getClashText(t, clash)).join('\n')}
        />
      )}
    </Sheet>
  );
}
