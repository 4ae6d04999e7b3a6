import type { ReactElement, ReactNode } from 'react';

interface PanelSectionProps {
  title: string;
  children: ReactNode;
}

export function PanelSection({ title, children }: PanelSectionProps): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function SwitchField({ label, value, onChange }: FieldProps<boolean>): ReactElement {
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  );
}

interface SelectFieldProps<Value> extends FieldProps<Value> {
  options: { label: string; value: Value }[];
}

export function SelectField<Value>({
  label,
  value,
  options,
  onChange,
}: SelectFieldProps<Value>): ReactElement {
  function selectOption(index: number): void {
    const option = options[index];
    if (option) onChange(option.value);
  }

  return (
    <label className="field">
      {label}
      <select
        value={options.findIndex((option) => option.value === value)}
        onChange={({ target }) => selectOption(target.selectedIndex)}
      >
        {options.map((option, index) => (
          <option key={option.label} value={index}>
            {option.label}
          </option>
        ))}
      </select>
    </label>
  );
}
