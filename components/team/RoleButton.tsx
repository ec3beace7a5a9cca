import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceSheet, Icon, Text, Touchable } from '@/components/ui';
import { RADIUS } from '@/constants/layout';
import { playerSchema, type Player } from '@/core/schemas/team';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';

export const ROLE_TONES = { libero: 'violet', captain: 'accent' } as const;

type Props = { label: string; value: Player['role']; onChange: (role: Player['role']) => void };

export function RoleButton({ label, value, onChange }: Props) {
  const { t } = useWords();
  const palette = usePalette();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${label}: ${t(`team.roles.${value}`)}`}
        onPress={() => setOpen(true)}
        style={[styles.button, { backgroundColor: palette.raised }]}
      >
        {value === 'player' ? (
          <Icon name="shirt-outline" tone="muted" />
        ) : (
          <Text variant="title" tone={ROLE_TONES[value]} allowFontScaling={false}>
            {t(`team.roleLetters.${value}`)}
          </Text>
        )}
      </Touchable>
      {open && (
        <ChoiceSheet
          label={t('team.role')}
          options={playerSchema.shape.role.options.map((role) => ({
            value: role,
            label: t(`team.roles.${role}`),
          }))}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
