import type { ReactElement } from 'react';
import { TextField } from '@/shared/components';
import type { TimeFieldProps } from './field-look';

/** Completes 7, 730, 7:30 and 7h30. Anything else is left for the form to refuse. */
function completeTime(typed: string): string {
  const [, hours, minutes = '00'] = /^(\d{1,2})[:.h]?(\d\d)?$/.exec(typed.trim()) ?? [];
  return hours ? `${hours.padStart(2, '0')}:${minutes}` : typed;
}

/** Plain text, since a browser's time input follows the browser's language and not the app's. */
export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  return (
    <TextField
      hideLabel
      selectTextOnFocus
      kind="integer"
      label={label}
      placeholder="00:00"
      value={value}
      onChangeText={(typed) => onChange(/^\d{4}$/.test(typed) ? completeTime(typed) : typed)}
      onBlur={() => onChange(completeTime(value))}
    />
  );
}
