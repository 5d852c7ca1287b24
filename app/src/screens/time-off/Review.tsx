import { isWithin } from '@dutylane/domain/calendar/dates';
import { rangeLabel } from '@dutylane/domain/calendar/labels';
import { nextGap } from '@dutylane/domain/dispatch/cover';
import { groupBy } from '@dutylane/domain/lists/group-by';
import { worstSlot } from '@dutylane/domain/schedule/coverage';
import { countOf } from '@dutylane/domain/text/count-of';
import { datesOf, type TimeOffRequest } from '@dutylane/domain/time-off/request';
import type { RequestReview, SlotImpact, UnruledDay } from '@dutylane/domain/time-off/review';
import type { ReactElement } from 'react';
import { RecordList, section } from '../../components/frames/RecordList';
import { Card } from '../../components/shared/Card';
import { Notice } from '../../components/shared/Notice';
import { RecordCard } from '../../components/shared/RecordCard';
import { BalanceChangeMeter } from '../../components/time-off/BalanceMeter';
import { ImpactCard, UnruledDayCard } from '../../components/time-off/ImpactCard';
import { REQUEST_LOOKS } from '../../components/time-off/looks';
import { useMembership } from '../../context/membership';
import { useRead } from '../../hooks/shared/useRead';
import { useNames } from '../../hooks/team/useNames';
import { useTypes } from '../../hooks/time-off/useTypes';
import { useStack } from '../../navigation/routes';
import * as timeOffApi from '../../services/time-off';

type OtherAway = RequestReview['othersAway'][number];
type Row = SlotImpact | UnruledDay | OtherAway;

function keyOf(row: Row): string {
  if ('id' in row) return row.id;
  return 'ruleId' in row ? `${row.ruleId} ${row.date}` : row.date;
}

/** For each day: the slots that this request leaves wanting, or else the day's worst. */
function tellingSlots(slots: SlotImpact[], request: TimeOffRequest): SlotImpact[] {
  return [...groupBy(slots, (slot) => slot.date)].flatMap(([date, ofDay]) => {
    const leftWanting = ofDay.filter((slot) => slot.couldCover !== null);
    if (leftWanting.length > 0) return leftWanting;
    // The night before matters only if it lacks someone.
    const relevant = ofDay.filter(
      (slot) => isWithin(date, datesOf(request)) || slot.gaps.length > 0,
    );
    return worstSlot(relevant) ?? [];
  });
}

/** The balance, each day's coverage and who else is away, under the request's summary. */
export function Review({
  request,
  summary,
}: {
  request: TimeOffRequest;
  summary: ReactElement;
}): ReactElement {
  const navigation = useStack();
  const { now } = useMembership();
  const { nameOf } = useNames();
  const type = useTypes().find(request.typeId);
  const reading = useRead(timeOffApi.review(request.id));
  const {
    balances = [],
    coverage = [],
    unruledDays = [],
    othersAway = [],
    shiftsToCancel = 0,
  } = reading.data ?? {};
  const days = [...tellingSlots(coverage, request), ...unruledDays].sort((a, b) =>
    a.date.localeCompare(b.date),
  );
  const isPending = request.status === 'pending';

  function renderSlot(slot: SlotImpact): ReactElement {
    const wantsCover = !isPending && !slot.unplanned && nextGap(slot, now);
    const findCover = (): void =>
      navigation.navigate('FindCover', { ruleId: slot.ruleId, date: slot.date });
    return <ImpactCard slot={slot} onFindCover={wantsCover ? findCover : undefined} />;
  }

  function renderOther(other: OtherAway): ReactElement {
    return (
      <RecordCard
        icon="person"
        title={nameOf(other.driverUid)}
        detail={rangeLabel(datesOf(other))}
        status={REQUEST_LOOKS[other.status]}
        onPress={() => navigation.push('Request', { id: other.id })}
      />
    );
  }

  function renderRow(row: Row): ReactElement {
    if ('id' in row) return renderOther(row);
    return 'ruleId' in row ? renderSlot(row) : <UnruledDayCard {...row} />;
  }

  return (
    <RecordList<Row>
      reading={reading}
      header={
        <>
          {summary}
          {balances.map((change) => (
            <Card key={change.after.year}>
              <BalanceChangeMeter change={change} type={type} />
            </Card>
          ))}
          {isPending && reading.data && (
            <Notice
              text={
                shiftsToCancel > 0
                  ? `Approving cancels ${countOf(shiftsToCancel, 'shift')}.`
                  : 'Approving cancels no shifts.'
              }
            />
          )}
        </>
      }
      items={[
        ...section(isPending ? 'Coverage if approved' : 'Coverage', days),
        ...section('Also off, or asking to be', othersAway),
      ]}
      keyOf={keyOf}
      renderItem={renderRow}
    />
  );
}
