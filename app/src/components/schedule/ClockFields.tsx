import type { ShiftTimes } from '@dutylane/domain/schedule/timing';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { TimeField } from '../fields/MomentField';

/** The start and end times of a shift or a rule. */
export function ClockFields(): ReactElement {
  const { startTime, endTime } = useFormikContext<Omit<ShiftTimes, 'date'>>().values;
  return (
    <>
      <TimeField name="startTime" label="Start time" />
      <TimeField
        name="endTime"
        label="End time"
        hint={endTime < startTime ? 'Ends the next day.' : undefined}
      />
    </>
  );
}
