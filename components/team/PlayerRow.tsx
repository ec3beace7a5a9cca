import { Controller, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  Column,
  FieldError,
  FormNumber,
  FormText,
  IconButton,
  Row,
  TextField,
} from '@/components/ui';
import { SPACE, TOUCH } from '@/constants/layout';
import type { Player } from '@/core/schemas/team';
import type { EditedTeam } from '@/core/team/editedTeam';
import { assignRole } from '@/core/team/roles';
import { useWords } from '@/lib/i18n/useWords';
import { useIsTextVeryLarge } from '@/lib/theme/fontScale';
import { RoleButton } from './RoleButton';

export function PlayerRow({
  index,
  showLicence,
  onRemove,
}: {
  index: number;
  showLicence: boolean;
  onRemove: (index: number) => void;
}) {
  const { t } = useWords();
  const { control, getValues, setValue, setFocus } = useFormContext<EditedTeam>();
  const path = `players.${index}` as const;
  const role = useWatch({ control, name: `${path}.role` });
  const errors = useFormState({ control }).errors.players?.[index];
  const isStacked = useIsTextVeryLarge();
  const row = { row: index + 1 };

  function setRole(newRole: Player['role']) {
    const currentRoles = getValues('players').map((player) => player.role);
    assignRole(currentRoles, index, newRole).forEach((assignedRole, playerIndex) => {
      if (assignedRole === currentRoles[playerIndex]) return;
      setValue(`players.${playerIndex}.role`, assignedRole, { shouldDirty: true });
    });
  }

  const nameField = (
    <FormText
      grow={!isStacked}
      control={control}
      name={`${path}.name`}
      label={t('team.nameOf', row)}
      placeholder={t('team.playerName')}
      hideLabel
      hideError
      autoCapitalize="words"
    />
  );

  return (
    <Column gap="xs" style={isStacked && styles.stacked}>
      <Row gap="xs">
        <FormNumber
          control={control}
          name={`${path}.number`}
          deps="players"
          label={t('team.numberOf', row)}
          hideLabel
          hideError
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus(`${path}.name`)}
          width={TWO_DIGITS_WIDTH}
          minWidth={NUMBER_WIDTH}
          style={styles.digits}
        />
        {isStacked ? <Column grow /> : nameField}
        <RoleButton label={t('team.roleOf', row)} value={role} onChange={setRole} />
        <IconButton
          icon="close"
          tone="muted"
          label={t('team.removePlayer', row)}
          onPress={() => onRemove(index)}
          style={styles.remove}
        />
      </Row>
      {isStacked && nameField}
      <FieldError message={errors?.number?.message} fieldLabel={t('team.numberOf', row)} />
      <FieldError message={errors?.name?.message} fieldLabel={t('team.nameOf', row)} />
      {showLicence && (
        <View style={!isStacked && styles.licence}>
          <Controller
            control={control}
            name={`${path}.licence`}
            render={({ field, fieldState }) => (
              <TextField
                ref={field.ref}
                value={field.value ?? ''}
                onChange={field.onChange}
                onBlur={field.onBlur}
                error={fieldState.error?.message}
                label={t('team.playerLicence', row)}
                placeholder={t('paste.fields.licence')}
                hideLabel
                autoCapitalize="characters"
              />
            )}
          />
        </View>
      )}
    </Column>
  );
}

const NUMBER_WIDTH = 56;
/** Scaled with the text, it exceeds `NUMBER_WIDTH` only in the stacked layout. */
const TWO_DIGITS_WIDTH = 37;

const styles = StyleSheet.create({
  stacked: { marginBottom: SPACE.lg },
  // Spans the name field and the role button above it.
  licence: {
    marginLeft: NUMBER_WIDTH + SPACE.xs,
    marginRight: TOUCH - SPACE.md,
    marginBottom: SPACE.sm,
  },
  digits: { paddingLeft: 0, paddingRight: 0, textAlign: 'center' },
  remove: { marginLeft: -SPACE.xs, marginRight: -SPACE.md },
});
