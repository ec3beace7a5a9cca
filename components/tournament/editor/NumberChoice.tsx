import { Field, Segmented, Select } from '@/components/ui';
import { range } from '@/core/tournament/lists';

const MAX_SEGMENT_COUNT = 5;

type Props = {
  label: string;
  hint?: string;
  bounds: { min: number; max: number; step?: number };
  value: number;
  onChange: (value: number) => void;
};

/** Segments for a short range of numbers, and a list in a sheet for a longer one. */
export function NumberChoice({ bounds: { min, max, step = 1 }, hint, ...choice }: Props) {
  const options = range(Math.floor((max - min) / step) + 1)
    .map((index) => min + index * step)
    .map((value) => ({ value, label: String(value) }));
  if (options.length > MAX_SEGMENT_COUNT)
    return <Select {...choice} hint={hint} options={options} />;
  return (
    <Field label={choice.label} hint={hint}>
      <Segmented {...choice} options={options} />
    </Field>
  );
}
