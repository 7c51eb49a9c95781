import type {ReactElement} from 'react';

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectControl<Value extends string>({
  label,
  value,
  options,
  onChange,
}: ControlProps<Value> & {options: readonly Value[]}): ReactElement {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={event => onChange(event.target.value as Value)}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function NumberControl({
  label,
  value,
  onChange,
}: ControlProps<number>): ReactElement {
  return (
    <label>
      {label}
      <input
        type="number"
        step="any"
        value={value}
        onChange={event => onChange(Number(event.target.value))}
      />
    </label>
  );
}
