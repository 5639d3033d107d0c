import type { ReactNode } from 'react';

interface SectionProps {
  title: string;
  /** Shown beside the title, also while the section is closed. */
  statusText?: string;
  isInitiallyOpen?: boolean;
  children: ReactNode;
}

/** Sections share one `name`, so opening one closes the others. */
export function Section({ title, statusText, isInitiallyOpen, children }: SectionProps): ReactNode {
  return (
    <details name="panel-section" open={isInitiallyOpen}>
      <summary>
        {title} <small>{statusText}</small>
      </summary>
      <div className="panel-section">{children}</div>
    </details>
  );
}

interface CheckboxControlProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxControl({ label, isChecked, onChange }: CheckboxControlProps): ReactNode {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        aria-label={label}
        checked={isChecked}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

interface SelectControlProps<Value> {
  label: string;
  options: readonly NoInfer<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectControlProps<Value>): ReactNode {
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={(event) => onChange(options[event.target.selectedIndex] ?? value)}
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
