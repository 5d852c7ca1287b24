import type { ReactElement } from 'react';
import { useMembership } from '../../context/membership';
import { phoneTimezone, timezoneLabel } from '../fields/TimezoneField';
import { Text } from '../shared/Text';

/** Names the company's timezone, when the phone is in another. */
export function TimezoneNote(): ReactElement | null {
  const { timezone } = useMembership().company;
  if (timezone === phoneTimezone()) return null;
  return (
    <Text variant="detail" centered>
      Times are in {timezoneLabel(timezone)}.
    </Text>
  );
}
