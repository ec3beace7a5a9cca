import { useId } from 'react';

interface Props {
  label: string;
  options: { id: string; name: string }[];
  value: string;
  onChange: (id: string) => void;
}

export function Picker({ label, options, value, onChange }: Props) {
  const inputId = useId();
  return (
    <div className="picker">
      <label className="caption" htmlFor={inputId}>
        {label}
      </label>
      <select id={inputId} value={value} onChange={({ target }) => onChange(target.value)}>
        {options.map(({ id, name }) => (
          // A formatted date can differ between the server's and the browser's Intl data.
          <option key={id} value={id} suppressHydrationWarning>
            {name}
          </option>
        ))}
      </select>
    </div>
  );
}
