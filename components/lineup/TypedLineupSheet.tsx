import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, FieldError, FormNumber, Row, Sheet } from '@/components/ui';
import { FONTS } from '@/constants/type';
import { POSITION_NAMES } from '@/core/match/court';
import type { MatchFormat } from '@/core/schemas/format';
import { matchShirtsSchema } from '@/core/team/shirtNumbers';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useWords } from '@/lib/i18n/useWords';
import { useIsTextVeryLarge } from '@/lib/theme/fontScale';
import type { Positions } from './draft';
import { getPositionName, getPositionRows } from './positionGrid';

type Props = {
  format: MatchFormat;
  teamName: string;
  positions: Positions;
  onChange: (positions: Positions) => void;
  onClose: () => void;
};

/** One number field for each position, laid out as on a coach's lineup sheet. */
export function TypedLineupSheet({ format, teamName, positions, onChange, onClose }: Props) {
  const { t } = useWords();
  const isTextVeryLarge = useIsTextVeryLarge();
  const { control, handleSubmit, setFocus } = useSchemaForm(matchShirtsSchema, {
    shirts: [...positions],
  });
  const { isDirty, errors } = useFormState({ control });
  const error = positions.map((_, index) => errors.shirts?.[index]?.message).find(Boolean);

  const saveLineup = handleSubmit(({ shirts }) => {
    if (isDirty) onChange(shirts);
    onClose();
  });

  function renderField(index: number) {
    const isLast = index === positions.length - 1;
    const positionName = getPositionName(t, format, index);
    const shortName = String(format.rotates ? POSITION_NAMES[index] : index + 1);
    return (
      <FormNumber
        key={index}
        control={control}
        name={`shirts.${index}`}
        deps="shirts"
        label={isTextVeryLarge ? shortName : positionName}
        aria-label={positionName}
        grow
        hideError
        maxLength={2}
        autoFocus={index === 0}
        returnKeyType={isLast ? 'done' : 'next'}
        submitBehavior="submit"
        onSubmitEditing={() => (isLast ? saveLineup() : setFocus(`shirts.${index + 1}`))}
        style={styles.number}
      />
    );
  }

  return (
    <Sheet
      open
      dirty={isDirty}
      onClose={onClose}
      title={t('setup.shirts')}
      subtitle={teamName}
      footer={<Button variant="primary" label={t('common.done')} onPress={saveLineup} />}
    >
      {getPositionRows(format).map((row, rowIndex) => (
        <Row key={rowIndex}>{row.map(renderField)}</Row>
      ))}
      <FieldError message={error} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  number: { minHeight: 56, fontFamily: FONTS.display, fontSize: 28, textAlign: 'center' },
});
