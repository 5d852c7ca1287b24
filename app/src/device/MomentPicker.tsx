import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { BottomSheet } from '../components/shared/BottomSheet';
import { colors } from '../theme';
import type { MomentPickerProps } from './device';

type Mode = MomentPickerProps['mode'];

const MONDAY = 1;

/**
 * The native pickers work in the phone's timezone. Dates sit at noon, and times on a day with no
 * clock change, so what is picked reads back the same wherever the phone is.
 */
function toPickerDate(mode: Mode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `2025-01-15T${value}:00`);
}

function fromPickerDate(mode: Mode, picked: Date): string {
  const pad = (part: number): string => String(part).padStart(2, '0');
  return mode === 'date'
    ? [picked.getFullYear(), picked.getMonth() + 1, picked.getDate()].map(pad).join('-')
    : [picked.getHours(), picked.getMinutes()].map(pad).join(':');
}

function AndroidDialog({ mode, value, onClose }: MomentPickerProps): null {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(mode, value),
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, picked) => close(fromPickerDate(mode, picked)),
      onDismiss: () => close(null),
      // Otherwise the field would count the dialog as open, and never open it again.
      onError: () => close(null),
    });
  }, [mode, value]);
  return null;
}

function IosSheet({ mode, label, value, onClose }: MomentPickerProps): ReactElement {
  const [picked, setPicked] = useState(() => toPickerDate(mode, value));
  return (
    <BottomSheet
      title={label}
      onCancel={() => onClose(null)}
      onDone={() => onClose(fromPickerDate(mode, picked))}
    >
      <DateTimePicker
        mode={mode}
        value={picked}
        display={mode === 'date' ? 'inline' : 'spinner'}
        // This locale has a 24-hour clock and weeks from Monday, as the rest of the app does.
        locale="en-GB"
        themeVariant="light"
        accentColor={colors.primary}
        style={styles.picker}
        onValueChange={(_event, date) => setPicked(date)}
      />
    </BottomSheet>
  );
}

export const MomentPicker = Platform.OS === 'ios' ? IosSheet : AndroidDialog;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
