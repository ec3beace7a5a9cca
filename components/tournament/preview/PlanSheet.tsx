import { useState } from 'react';
import { Button, confirm, DateTimeField, Notice, Row, Select, Sheet } from '@/components/ui';
import { tournamentSchema } from '@/core/schemas/tournament';
import { findClashes } from '@/core/tournament/timetable/clashes';
import { removeCustomFixture } from '@/core/tournament/customFixtures';
import type { FixtureView } from '@/core/tournament/view/types';
import {
  getClashText,
  getCourtLabel,
  getFixtureTitle,
  getTournamentViolationText,
} from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useFixtureWords } from '../fixture/useFixtureWords';
import { useScope } from '../scope';
import { viewOf } from '../useResolvedTournament';
import { useTournamentEdit } from '../useTournamentEdit';
import { CustomSides } from './CustomSides';
import { applyPlan, buildPlan, type Plan } from './plan';

/** Each change is tried on a copy, so that a clash or a refusal shows before it is saved. */
export function PlanSheet({ fixtureId, onClose }: { fixtureId: string; onClose: () => void }) {
  const { t } = useWords();
  const { tournament, view, summaries } = useScope();
  const { pairing } = useFixtureWords();
  const edit = useTournamentEdit(onClose);
  const [changes, setChanges] = useState<Partial<Plan>>();
  const change = (more: Partial<Plan>) => setChanges({ ...changes, ...more });
  const plan = buildPlan(tournament, fixtureId, changes);
  const fixture = view.fixtures.find(({ id }) => id === fixtureId);
  const isCustom = tournament.format === 'custom';

  const badDay =
    !tournamentSchema.shape.startDate.safeParse(plan.day).success && t('field.invalid');
  const unfinished = badDay || (plan.sides.includes(undefined) && t('preview.chooseSides'));
  const trial = unfinished ? null : applyPlan(tournament, view, plan);
  const refusal = trial?.ok === false && getTournamentViolationText(t, trial.error);
  const tried = trial?.ok && trial.value;
  const removal = isCustom && fixture && removeCustomFixture(tournament, view, fixtureId);
  const clashes = tried && findClashes(tried, viewOf(tried, summaries)).get(fixtureId);

  async function deleteFixture(target: FixtureView) {
    const confirmed = await confirm({
      title: t('home.deleteTitle'),
      message: t('preview.deleteMessage', { teams: pairing(target) }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (confirmed) await edit((...latest) => removeCustomFixture(...latest, target.id));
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
              onPress={() => edit((...now) => applyPlan(...now, plan))}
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
        options={tournament.courts.map((court) => ({
          value: court.id,
          label: getCourtLabel(t, court),
        }))}
        value={plan.court}
        onChange={(court) => change({ court })}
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
