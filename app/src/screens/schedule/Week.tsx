import { type CalendarDate, mondayOf } from '@dutylane/domain/calendar/dates';
import { nextGap } from '@dutylane/domain/dispatch/cover';
import type { Opening } from '@dutylane/domain/dispatch/openings';
import type { SlotCoverage } from '@dutylane/domain/schedule/coverage';
import type { Shift } from '@dutylane/domain/schedule/shift';
import { can } from '@dutylane/domain/team/permissions';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NoData } from '../../components/frames/NoData';
import { LIST_FOOT } from '../../components/frames/RecordList';
import { Scroll } from '../../components/frames/Scroll';
import { needLabel, vehicleWarning } from '../../components/schedule/statuses';
import { DayLine, ShiftLine, VacantLine } from '../../components/schedule/week-lines';
import { WeekList } from '../../components/schedule/WeekList';
import { EmptyState } from '../../components/shared/EmptyState';
import { useMembership } from '../../context/membership';
import { useVehicles } from '../../hooks/fleet/useVehicles';
import { useTakeOpening } from '../../hooks/schedule/useTakeOpening';
import { useWeek } from '../../hooks/schedule/useWeek';
import type { WeekRow } from '../../hooks/schedule/week-rows';
import { useNames } from '../../hooks/team/useNames';
import { useStack } from '../../navigation/routes';
import { tones } from '../../theme';

function InPlaceOfDays({ children }: { children: ReactElement }): ReactElement {
  return (
    <Scroll>
      <View style={{ paddingBottom: LIST_FOOT }}>{children}</View>
    </Scroll>
  );
}

function EmptyWeek({ isAdmin }: { isAdmin: boolean }): ReactElement {
  const navigation = useStack();
  return (
    <InPlaceOfDays>
      <EmptyState
        icon="calendar-outline"
        title="No shifts this week"
        text={
          isAdmin
            ? 'Add a shift, or let a recurring rule fill the next 8 weeks.'
            : 'Add a shift of your own, or look at another week.'
        }
        action={
          isAdmin
            ? {
                label: 'Plan with rules',
                icon: 'repeat',
                onPress: () => navigation.navigate('Rules'),
              }
            : undefined
        }
      />
    </InPlaceOfDays>
  );
}

/** The days of one week, and what each of their lines leads to. */
export function Week({
  date,
  showsEveryone,
}: {
  date: CalendarDate;
  showsEveryone: boolean;
}): ReactElement {
  const navigation = useStack();
  const { member, now, today } = useMembership();
  const { data: rows, failure } = useWeek(date, showsEveryone);
  const { nameOf } = useNames();
  const vehicles = useVehicles();
  const take = useTakeOpening();
  const isAdmin = can(member, 'schedule.manage');

  function renderShift(shift: Shift): ReactElement {
    const vehicle = vehicles.find(shift.vehicleId);
    return (
      <ShiftLine
        shift={shift}
        driverName={showsEveryone ? nameOf(shift.driverUid) : undefined}
        vehicle={vehicle}
        vehicleWarning={vehicleWarning(shift, vehicle, { now, today })}
        onPress={() => navigation.navigate('Shift', { id: shift.id })}
      />
    );
  }

  function renderNeed(slot: SlotCoverage): ReactElement {
    const findCover = {
      label: 'Find cover',
      onPress: () => navigation.navigate('FindCover', { ruleId: slot.ruleId, date: slot.date }),
    };
    const color = tones[slot.short ? 'bad' : 'warning'].text;
    return (
      <VacantLine
        times={slot}
        text={needLabel(slot)}
        color={color}
        action={isAdmin && nextGap(slot, now) ? findCover : undefined}
      />
    );
  }

  function renderOpening(opening: Opening): ReactElement {
    const text = opening.kind === 'offer' ? `Offered by ${nameOf(opening.driverUid)}` : 'Open seat';
    return (
      <VacantLine
        times={opening}
        text={text}
        color={tones.good.text}
        action={{ label: 'Take', onPress: () => take(opening) }}
      />
    );
  }

  function renderRow(row: WeekRow): ReactElement {
    if (row.kind === 'shift') return renderShift(row.shift);
    if (row.kind === 'need') return renderNeed(row.slot);
    if (row.kind === 'opening') return renderOpening(row.opening);
    return <DayLine day={row.day} today={today} />;
  }

  if (!rows)
    return (
      <InPlaceOfDays>
        <NoData failure={failure} />
      </InPlaceOfDays>
    );
  if (rows.every((row) => row.kind === 'day' && !row.day.worst))
    return <EmptyWeek isAdmin={isAdmin} />;
  return (
    <WeekList
      key={`${mondayOf(date)} ${showsEveryone}`}
      rows={rows}
      date={date}
      renderRow={renderRow}
    />
  );
}
