import { useFormState } from 'react-hook-form';
import * as z from 'zod';
import { NumberRow } from '@/components/setup/NumberRow';
import { confirmOdd } from '@/components/tournament/fixture/confirmOdd';
import { Button, Sheet } from '@/components/ui';
import type { HeatAction } from '@/core/schemas/action';
import { typedPointsSchema } from '@/core/schemas/matchResult';
import type { TeamBadge } from '@/core/schemas/team';
import { areUsualTotals } from '@/core/tournament/matchSetup';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useWords } from '@/lib/i18n/useWords';

const totalsSchema = z.object({ totals: z.array(typedPointsSchema) });

type Props = {
  pairs: readonly { team: TeamBadge; points?: number }[];
  target: number;
  press: (action: HeatAction) => Promise<boolean>;
  onClose: () => void;
};

/** Each pair's points, typed in. It is open while mounted. */
export function TotalsSheet({ pairs, target, press, onClose }: Props) {
  const { t } = useWords();
  const { control, handleSubmit } = useSchemaForm(totalsSchema, {
    totals: pairs.map(({ points }) => points ?? 0),
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const save = handleSubmit(async ({ totals }) => {
    const isMeant =
      areUsualTotals(totals, target) ||
      (await confirmOdd(t, t('typed.oddTotals', { count: target })));
    if (isMeant && (await press({ type: 'result', payload: { kind: 'totals', totals } })))
      onClose();
  });
  return (
    <Sheet
      open
      onClose={onClose}
      dirty={isDirty}
      title={t('heat.typeTotals')}
      subtitle={t('heat.totalsHint')}
      footer={
        <Button
          variant="primary"
          label={t('common.save')}
          busy={isSubmitting}
          disabledReason={!isDirty && t('refusal.totalForEachPair')}
          onPress={save}
        />
      }
    >
      {pairs.map(({ team }, index) => (
        <NumberRow key={team.id} control={control} name={`totals.${index}`} label={team.name} />
      ))}
    </Sheet>
  );
}
