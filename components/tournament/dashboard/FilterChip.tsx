import { useState } from 'react';
import { Chip, ChoiceSheet, type Option } from '@/components/ui';
import { useWords } from '@/lib/i18n/useWords';

export function ActiveFilterChip({ name, onClear }: { name: string; onClear: () => void }) {
  const { t } = useWords();
  return (
    <Chip
      role="button"
      icon="close"
      label={name}
      aria-label={t('dashboard.clearFilter', { name })}
      selected
      onPress={onClear}
    />
  );
}

type Props<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

/** A tap chooses what to show; while something is chosen, a tap shows everything again. */
export function FilterChip<Value>({ label, options, value, onChange }: Props<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  if (chosen) return <ActiveFilterChip name={chosen.label} onClear={() => onChange(undefined)} />;
  return (
    <>
      <Chip icon="funnel-outline" label={label} onPress={() => setOpen(true)} />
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
