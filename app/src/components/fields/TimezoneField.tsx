import { isTimezone, timezoneNames } from '@dutylane/domain/calendar/zone';
import type { ReactElement } from 'react';
import { PickField } from './PickField';

/** "America/New York" */
export function timezoneLabel(timezone: string): string {
  return timezone.replaceAll('_', ' ');
}

export function phoneTimezone(): string | null {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return isTimezone(timeZone) ? timeZone : null;
}

export function TimezoneField(): ReactElement {
  const own = phoneTimezone();
  const others = timezoneNames().filter((timezone) => timezone !== own);
  const options = [
    ...(own ? [{ value: own, label: timezoneLabel(own), detail: 'This phone’s timezone' }] : []),
    ...others.map((timezone) => ({ value: timezone, label: timezoneLabel(timezone) })),
  ];
  return (
    <PickField
      name="timezone"
      label="Timezone"
      hint="Everyone sees shifts in this timezone. It can change until the first shift exists."
      options={options}
      whenNone="No timezones are known."
    />
  );
}
