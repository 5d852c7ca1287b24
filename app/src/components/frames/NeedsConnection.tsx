import type { ReactElement } from 'react';
import { useOnline } from '../../context/runtime';
import { Text } from '../shared/Text';

/** Says why the button beside it is disabled offline. `what` is the deed, such as "Approving". */
export function NeedsConnection({ what }: { what: string }): ReactElement | null {
  if (useOnline()) return null;
  return (
    <Text variant="detail" centered>
      {what} needs a connection.
    </Text>
  );
}
