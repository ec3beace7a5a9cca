import { useState } from 'react';
import { Button, confirm, DateTimeField, Notice, Row, Select, Sheet } from '@/components/ui';
import { dateSchema } from '@/core/schemas/calendar';
import type { TournamentEdit } from '@/core/schemas/tournamentCommand';
import { previewEdits } from '@/core/tournament/commands/previewEdits';
import { listOpenCourts, listStages } from '@/core/tournament/record';
import { STAGE_MODULES } from '@/core/tournament/stages';
import { findClashes } from '@/core/tournament/timetable/clashes';
import type { FixtureView } from '@/core/tournament/view/types';
import { useNow } from '@/lib/hooks/useNow';
import {
  getClashText,
  getCourtLabel,
  getFixtureTitle,
  getTournamentViolationText,
} from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useFixtureWords } from '../fixture/useFixtureWords';
import { useScope } from '../scope';
import { useTournamentEdit } from '../useTournamentEdit';
import { CustomSides } from './CustomSides';
import { buildPlan, toPlanEdit, type Plan } from './plan';

/** Each change is tried on a copy, so that a clash or a refusal shows before it is saved. */
export function PlanSheet({ fixtureId, onClose }: { fixtureId: string; onClose: () => void }) {
  const { t } = useWords();
  const { tournament, view, summaries } = useScope();
  const { pairing } = useFixtureWords();
  const { applyEdits } = useTournamentEdit(tournament.id);
  const context = { at: useNow(), getSummary: (matchId: string) => summaries.get(matchId) };
  const customStage = listStages(tournament).find(
    ({ kind }) => STAGE_MODULES[kind].pairing === 'byHand',
  );
  const target = { id: fixtureId, customStage };
  const [changes, setChanges] = useState<Partial<Plan>>();
  const change = (more: Partial<Plan>) => setChanges({ ...changes, ...more });
  const plan = buildPlan(tournament, target, context, changes);
  const fixture = view.fixtures.find(({ id }) => id === fixtureId);
  const isCustom = !!customStage;

  const badDay = !dateSchema.safeParse(plan.day).success && t('field.invalid');
  const unfinished = badDay || (plan.sides.includes(undefined) && t('preview.chooseSides'));
  const trial = unfinished
    ? null
    : previewEdits(tournament, [toPlanEdit(tournament, target, plan)], context);
  const refusal = trial?.ok === false && getTournamentViolationText(t, trial.error);
  const tried = trial?.ok && trial.value;
  const removal =
    isCustom &&
    fixture &&
    previewEdits(tournament, [{ type: 'removeCustomFixture', fixtureId }], context);
  const clashes = tried && findClashes(tried.tournament, tried.view).get(fixtureId);

  async function saveEdit(edit: TournamentEdit) {
    if (await applyEdits([edit])) onClose();
  }

  async function deleteFixture(deleted: FixtureView) {
    const confirmed = await confirm({
      title: t('home.deleteTitle'),
      message: t('preview.deleteMessage', { teams: pairing(deleted) }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (confirmed) await saveEdit({ type: 'removeCustomFixture', fixtureId });
  }

  return (
    <Sheet
      open
      onClose={onClose}
      dirty={!!changes}
      title={fixture ? getFixtureTitle(t, fixture) : t('home.newMatch')}
      subtitle={fixture && pairing(fixture)}
      footer={
        <>
          {!!refusal && <Notice kind="error" message={refusal} />}
          <Row>
            {removal && (
              <Button
                grow
                variant="danger"
                label={t('common.delete')}
                disabledReason={!removal.ok && getTournamentViolationText(t, removal.error)}
                onPress={() => deleteFixture(fixture)}
              />
            )}
            <Button
              grow
              variant="primary"
              label={t('common.save')}
              disabledReason={unfinished || refusal}
              onPress={() => saveEdit(toPlanEdit(tournament, target, plan))}
            />
          </Row>
        </>
      }
    >
      {isCustom && <CustomSides plan={plan} onChange={change} />}
      <Row>
        <DateTimeField
          grow
          mode="date"
          label={t('preview.day')}
          error={badDay || undefined}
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
      </Row>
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
