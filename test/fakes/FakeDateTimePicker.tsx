import { useState } from 'react';

import { PickerSheet } from '@/components/ui/PickerSheet';
import { TextField } from '@/components/ui/TextField';
import type { DateTimePickerProps } from '@/interfaces/DateTimePickerProps';
import { formatPickerText, parsePickerText } from '@dev/fakes/pickerText';

/** A field labelled "Date" (`YYYY-MM-DD`) or "Time" (`HH:mm`), and a Done button. */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  const [text, setText] = useState(() => formatPickerText(props));
  return (
    <PickerSheet
      mode={props.mode}
      onCancel={props.onCancel}
      onConfirm={() => props.onConfirm(parsePickerText(props, text))}
    >
      <TextField
        label={props.mode === 'date' ? 'Date' : 'Time'}
        value={text}
        onChangeText={setText}
      />
    </PickerSheet>
  );
}
