import { useState } from 'react';
import { Chip, ChoiceSheet, type Option } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';

type Props<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

/** A tap chooses what to show; while something is chosen, a tap shows everything again. */
export function FilterChip<Value>({ label, options, value, onChange }: Props<Value>) {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        role="button"
        icon={chosen ? 'close' : 'funnel-outline'}
        label={chosen?.label ?? label}
        aria-label={chosen && t('dashboard.clearFilter', { name: chosen.label })}
        selected={!!chosen}
        onPress={() => (chosen ? onChange(undefined) : setOpen(true))}
      />
      {open && (
        <ChoiceSheet
          label={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
