import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { PickerSheet } from '@/components/ui/PickerSheet';
import { showToast } from '@/components/ui/showToast';
import type { DateTimePickerProps } from '@/interfaces/DateTimePickerProps';
import { useTheme } from '@/providers/ThemeProvider';

import { getDeviceLocale } from './getDeviceLocale';

function AndroidPicker({ mode, initialValue, onConfirm, onCancel }: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      is24Hour: getDeviceLocale().uses24HourClock,
      onValueChange: (_event, value) => onConfirm(value),
      onDismiss: onCancel,
      onError() {
        onCancel();
        showToast({ outcome: 'error', message: `Couldn’t open the ${mode} picker. Try again.` });
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosPicker({ mode, initialValue, onConfirm, onCancel }: DateTimePickerProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const [value, setValue] = useState(initialValue);
  return (
    <PickerSheet mode={mode} onConfirm={() => onConfirm(value)} onCancel={onCancel}>
      <NativePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={value}
        accentColor={colors.accentText}
        themeVariant={colorScheme}
        style={styles.picker}
        onValueChange={(_event, nextValue) => setValue(nextValue)}
      />
    </PickerSheet>
  );
}

export const SystemDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
