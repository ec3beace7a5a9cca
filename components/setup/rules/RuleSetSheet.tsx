import { useFormState, useWatch } from 'react-hook-form';
import { attempt, Button, confirm, ControlRow, FormText, Sheet } from '@/components/ui';
import type { MatchFormat } from '@/core/schemas/format';
import { ruleSetSchema, type RuleSet } from '@/core/schemas/ruleSet';
import { fold } from '@/core/team/fold';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { scoringText } from '@/lib/i18n/formatWords';
import { useWords } from '@/lib/i18n/useWords';
import { useRuleSets } from '@/store/ruleSetHooks';
import { useStores } from '@/store/StoresProvider';

const formSchema = ruleSetSchema.pick({ name: true });

type Props = {
  format: MatchFormat;
  /** The rule set to rename or delete. Without it, `format` is saved as a new one. */
  ruleSet?: RuleSet;
  onClose: () => void;
};

/** Saving new rules under an existing name replaces that rule set. */
export function RuleSetSheet({ format, ruleSet, onClose }: Props) {
  const { t } = useWords();
  const { ruleSets, newId } = useStores();
  const { control, handleSubmit } = useSchemaForm(formSchema, { name: ruleSet?.name ?? '' });
  const { isDirty, isSubmitting } = useFormState({ control });
  const typedName = fold(useWatch({ control, name: 'name' }).trim());
  const duplicate = useRuleSets().find(
    ({ id, name }) => id !== ruleSet?.id && fold(name) === typedName,
  );
  const renameError = !!ruleSet && !!duplicate && t('ruleSet.nameTaken');

  const saveRuleSet = handleSubmit(async ({ name }) => {
    if (renameError) return;
    const id = (ruleSet ?? duplicate)?.id ?? newId();
    if (await attempt(t, ruleSets.save({ id, name, format }))) onClose();
  });

  async function deleteRuleSet({ id, name }: RuleSet) {
    const isConfirmed = await confirm({
      title: t('ruleSet.deleteTitle'),
      message: t('ruleSet.deleteMessage', { name }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed && (await attempt(t, ruleSets.remove(id)))) onClose();
  }

  return (
    <Sheet
      open
      dirty={isDirty}
      onClose={onClose}
      title={t(ruleSet ? 'ruleSet.manage' : 'ruleSet.save')}
      subtitle={scoringText(t, format)}
      footer={
        <ControlRow>
          {ruleSet && (
            <Button
              grow
              variant="danger"
              label={t('common.delete')}
              onPress={() => deleteRuleSet(ruleSet)}
            />
          )}
          <Button
            grow
            variant="primary"
            label={t(duplicate && !ruleSet ? 'ruleSet.replace' : 'common.save')}
            busy={isSubmitting}
            disabledReason={renameError}
            onPress={saveRuleSet}
          />
        </ControlRow>
      }
    >
      <FormText
        control={control}
        name="name"
        label={t('ruleSet.name')}
        placeholder={t('ruleSet.example')}
        hint={duplicate && t('ruleSet.nameTaken')}
        autoFocus={!ruleSet}
        onSubmitEditing={() => saveRuleSet()}
      />
    </Sheet>
  );
}
