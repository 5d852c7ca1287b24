import type { Opening } from '@dutylane/domain/dispatch/openings';
import { shiftLabel } from '@dutylane/domain/schedule/timing';
import { useOnline, useRuntime } from '../../context/runtime';
import * as dispatchApi from '../../services/dispatch';
import { useCommand } from '../shared/useCommand';

/** Takes an open seat or an offered shift. It is never queued, since a colleague may get there first. */
export function useTakeOpening(): (opening: Opening) => void {
  const { device, messages } = useRuntime();
  const online = useOnline();
  const { run } = useCommand();

  async function take(opening: Opening): Promise<void> {
    if (
      await device.confirm({
        title: 'Take this shift?',
        message: shiftLabel(opening),
        action: 'Take it',
      })
    ) {
      run(dispatchApi.take(opening), () => messages.sayDone('The shift is yours.'));
    }
  }

  return (opening) =>
    online ? void take(opening) : messages.sayFailed('Taking a shift needs a connection.');
}
