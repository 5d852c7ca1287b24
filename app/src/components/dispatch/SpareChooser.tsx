import type { Spare, SpareOptions } from '@dutylane/domain/dispatch/spares';
import { unitLabel } from '@dutylane/domain/fleet/vehicle';
import { shiftLabel } from '@dutylane/domain/schedule/timing';
import { countOf } from '@dutylane/domain/text/count-of';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useRuntime } from '../../context/runtime';
import { useCommand } from '../../hooks/shared/useCommand';
import { useNames } from '../../hooks/team/useNames';
import * as dispatchApi from '../../services/dispatch';
import { OnlineButton } from '../frames/OnlineButton';
import { Card } from '../shared/Card';
import { Notice } from '../shared/Notice';
import { OptionRow } from '../shared/OptionRow';
import { SectionTitle } from '../shared/SectionTitle';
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

/** The shifts that a vehicle cannot go out on, and the spares to move them to. */
export function SpareChooser({
  vehicleId,
  options,
}: {
  vehicleId: string;
  options: SpareOptions;
}): ReactElement {
  const { shifts, spares } = options;
  const { messages } = useRuntime();
  const { nameOf } = useNames();
  const { busy, run } = useCommand();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const [chosenId, setChosenId] = useState<string>();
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
      <View>
        {shifts.slice(0, shown).map((shift) => (
          <Text key={shift.id} variant="detail">
            {shiftLabel(shift)} · {nameOf(shift.driverUid)}
          </Text>
        ))}
        {shifts.length > shown && <Text variant="detail">and {shifts.length - shown} more</Text>}
      </View>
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
