import type { ReactElement } from 'react';
import { Chevron, RecordLine, type RecordLineProps } from './RecordCard';
import { Tap } from './Tap';

/** A line in a card that leads somewhere. */
export function MenuRow({
  onPress,
  ...line
}: RecordLineProps & { onPress: () => void }): ReactElement {
  return (
    <Tap onPress={() => onPress()}>
      <RecordLine end={<Chevron />} {...line} />
    </Tap>
  );
}
