import type { ReactElement } from 'react';
import { fieldBox, fieldText, type TimeFieldProps } from './field-look';

const look = { ...fieldBox, ...fieldText, borderStyle: 'solid', boxSizing: 'border-box' } as const;

export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  return (
    <input
      type="time"
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={look}
    />
  );
}
