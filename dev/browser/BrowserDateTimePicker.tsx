import { PickerSheet } from '@/components/ui/PickerSheet';
import { FONT_FAMILIES, FONT_SIZES, RADIUS, SPACING } from '@/constants/theme';
import type { DateTimePickerProps } from '@/interfaces/DateTimePickerProps';
import { useTheme } from '@/providers/ThemeProvider';
import { type ReactNode, useState } from 'react';

import { formatPickerText, parsePickerText } from '@dev/fakes/pickerText';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, onConfirm, onCancel } = props;
  const { colors, colorScheme } = useTheme();
  const [text, setText] = useState(() => formatPickerText(props));
  return (
    <PickerSheet
      mode={mode}
      onCancel={onCancel}
      onConfirm={() => (text ? onConfirm(parsePickerText(props, text)) : onCancel())}
    >
      <input
        type={mode}
        aria-label={mode === 'date' ? 'Date' : 'Time'}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{
          colorScheme,
          padding: SPACING.lg,
          border: `1px solid ${colors.border}`,
          borderRadius: RADIUS.field,
          background: colors.surface,
          fontFamily: FONT_FAMILIES.medium,
          fontSize: FONT_SIZES.title,
        }}
      />
    </PickerSheet>
  );
}
