import { weekdayOf } from '@dutylane/domain/calendar/dates';
import { fullDateLabel, weekdayLabel } from '@dutylane/domain/calendar/labels';
import { localTime } from '@dutylane/domain/calendar/zone';
import type { ReactElement } from 'react';
import { useMembership } from '../../context/membership';
import { useMomentPicker } from '../../hooks/shared/useMomentPicker';
import type { IconName } from '../shared/Icon';
import { FieldButton } from './FieldButton';
import { type FieldProps, useFormField } from './useFormField';

interface Props extends FieldProps {
  /** What an empty field says. Giving it lets the field be cleared. */
  whenEmpty?: string;
  /** Takes the place of setting the field, for a choice that moves other fields too. */
  onPick?: (value: string) => void;
}

interface Kind {
  mode: 'date' | 'time';
  icon: IconName;
  /** Where the picker opens when the field is empty. */
  startAt: string;
  describe: (value: string) => string;
}

function MomentField({
  name,
  label,
  hint,
  whenEmpty,
  onPick,
  kind,
}: Props & { kind: Kind }): ReactElement {
  const { value, setValue, violations } = useFormField<string | null>(name);
  const { open, picker } = useMomentPicker({
    mode: kind.mode,
    label,
    value: value ?? kind.startAt,
    onPick: onPick ?? setValue,
  });
  return (
    <>
      <FieldButton
        label={label}
        hint={hint}
        text={value ? kind.describe(value) : undefined}
        placeholder={whenEmpty ?? 'Choose'}
        icon={kind.icon}
        violations={violations}
        onPress={open}
        onClear={whenEmpty ? () => setValue(null) : undefined}
      />
      {picker}
    </>
  );
}

export function DateField(props: Props): ReactElement {
  const { today } = useMembership();
  const describe = (date: string): string =>
    `${weekdayLabel(weekdayOf(date))}, ${fullDateLabel(date)}`;
  return (
    <MomentField
      {...props}
      kind={{ mode: 'date', icon: 'calendar-outline', startAt: today, describe }}
    />
  );
}

export function TimeField(props: Props): ReactElement {
  const { now, company } = useMembership();
  const startAt = localTime(now, company.timezone);
  return (
    <MomentField
      {...props}
      kind={{ mode: 'time', icon: 'time-outline', startAt, describe: (time) => time }}
    />
  );
}
