import { WEEKDAYS_FROM_MONDAY } from '@dutylane/domain/calendar/dates';
import { weekdayLabel, weekdayName } from '@dutylane/domain/calendar/labels';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius } from '../../theme';
import { Icon } from '../shared/Icon';
import { Tap } from '../shared/Tap';
import { Text } from '../shared/Text';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useFormField } from './useFormField';

export function WeekdaysField({ name, label, hint }: FieldProps): ReactElement {
  const { value, setValue, violations } = useFormField<number[]>(name);
  return (
    <FieldFrame label={label} hint={hint} violations={violations}>
      <View style={layout.wrap}>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => {
          const chosen = value.includes(weekday);
          return (
            <Tap
              key={weekday}
              role="checkbox"
              aria-label={`${label}: ${weekdayName(weekday)}`}
              aria-checked={chosen}
              style={[styles.day, chosen && styles.chosen]}
              onPress={() =>
                setValue(chosen ? value.filter((other) => other !== weekday) : [...value, weekday])
              }
            >
              {chosen && <Icon name="checkmark" size={14} color={colors.onPrimary} />}
              <Text variant="link" color={chosen ? colors.onPrimary : colors.label}>
                {weekdayLabel(weekday)}
              </Text>
            </Tap>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  day: {
    ...layout.row,
    gap: 2,
    minWidth: '22.4%',
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
});
