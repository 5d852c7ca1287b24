import { addDays } from '@dutylane/domain/calendar/dates';
import { ATTENTION_DAYS } from '@dutylane/domain/dispatch/attention';
import { optionsBefore, type Spare, type SpareOptions } from '@dutylane/domain/dispatch/spares';
import { unitLabel } from '@dutylane/domain/fleet/vehicle';
import type { Shift } from '@dutylane/domain/schedule/shift';
import { shiftLabel } from '@dutylane/domain/schedule/timing';
import { countOf } from '@dutylane/domain/text/count-of';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useMembership } from '../../context/membership';
import { useRuntime } from '../../context/runtime';
import { useVehicles } from '../../hooks/fleet/useVehicles';
import { useCommand } from '../../hooks/shared/useCommand';
import { useNames } from '../../hooks/team/useNames';
import * as dispatchApi from '../../services/dispatch';
import { OnlineButton } from '../frames/OnlineButton';
import { vehicleWarning } from '../schedule/statuses';
import { Card } from '../shared/Card';
import { Notice } from '../shared/Notice';
import { OptionRow } from '../shared/OptionRow';
import { SectionTitle } from '../shared/SectionTitle';
import { SwitchRow } from '../shared/SwitchRow';
import { Text } from '../shared/Text';
import { TextButton } from '../shared/TextButton';

const SHOWN_AT_FIRST = 3;
const SHOWN_AT_MOST = 20;

function describe({ vehicle, shiftIds, leftIdle }: Spare, strandedCount: number): string {
  const fit =
    shiftIds.length === strandedCount
      ? 'Free for all of them'
      : `Free for ${shiftIds.length} of ${strandedCount}`;
  return [fit, leftIdle && 'Left idle by time off', vehicle.makeModel].filter(Boolean).join(' · ');
}

/** A vehicle in service strands shifts only through a due date, and renewing that is the better fix. */
function StrandedList({ shifts, shown }: { shifts: Shift[]; shown: number }): ReactElement {
  const membership = useMembership();
  const { nameOf } = useNames();
  const [first] = shifts;
  const vehicle = useVehicles().find(first?.vehicleId);
  const dateWarning =
    first && vehicle?.status === 'active' && vehicleWarning(first, vehicle, membership);
  return (
    <>
      {!!dateWarning && (
        <Notice tone="warning" text={`${dateWarning}. Renew the date, or move these shifts.`} />
      )}
      <View>
        {shifts.slice(0, shown).map((shift) => (
          <Text key={shift.id} variant="detail">
            {shiftLabel(shift)} · {nameOf(shift.driverUid)}
          </Text>
        ))}
        {shifts.length > shown && <Text variant="detail">and {shifts.length - shown} more</Text>}
      </View>
    </>
  );
}

/** The shifts that a vehicle cannot go out on, and the spares to move them to. */
export function SpareChooser({
  vehicleId,
  options,
}: {
  vehicleId: string;
  options: SpareOptions;
}): ReactElement {
  const { messages } = useRuntime();
  const { today } = useMembership();
  const { busy, run } = useCommand();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const [chosenId, setChosenId] = useState<string>();
  const [movesAll, setMovesAll] = useState(false);

  // Most repairs take days, so the shifts that are weeks away stay on the vehicle unless asked for.
  const soon = optionsBefore(addDays(today, ATTENTION_DAYS), options);
  const laterCount = soon.shifts.length > 0 ? options.shifts.length - soon.shifts.length : 0;
  const { shifts, spares } = laterCount > 0 && !movesAll ? soon : options;
  const chosen = spares.find((spare) => spare.vehicle.id === chosenId);
  const hasMore = shown === SHOWN_AT_FIRST && Math.max(shifts.length, spares.length) > shown;

  function swap({ vehicle, shiftIds }: Spare): void {
    run(dispatchApi.swapVehicle(vehicleId, { spareId: vehicle.id, shiftIds }), ({ items }) =>
      messages.sayDone(
        `${countOf(items.length, 'shift')} moved to ${unitLabel(vehicle)}. The drivers are told.`,
      ),
    );
  }

  return (
    <Card>
      <SectionTitle
        title={`${countOf(shifts.length, 'shift needs', 'shifts need')} a spare`}
        end={hasMore && <TextButton label="Show more" onPress={() => setShown(SHOWN_AT_MOST)} />}
      />
      <StrandedList shifts={shifts} shown={shown} />
      {laterCount > 0 && (
        <SwitchRow
          label="Later shifts too"
          hint={`${laterCount} more after the next ${ATTENTION_DAYS} days`}
          value={movesAll}
          onChange={setMovesAll}
        />
      )}
      {spares.length === 0 ? (
        <Notice tone="warning" text="No vehicle is free for them, so they stay flagged." />
      ) : (
        <>
          <View>
            {spares.slice(0, shown).map((spare) => (
              <OptionRow
                key={spare.vehicle.id}
                label={unitLabel(spare.vehicle)}
                detail={describe(spare, shifts.length)}
                checked={spare === chosen}
                onPress={() => setChosenId(spare.vehicle.id)}
              />
            ))}
          </View>
          <OnlineButton
            what="Moving shifts"
            label={chosen ? `Move ${countOf(chosen.shiftIds.length, 'shift')}` : 'Pick a spare'}
            icon="swap-horizontal"
            busy={busy}
            disabled={!chosen}
            onPress={() => chosen && swap(chosen)}
          />
        </>
      )}
    </Card>
  );
}
