import { localTime } from '@dutylane/domain/calendar/zone';
import type { SickCallOptions } from '@dutylane/domain/dispatch/sick-call';
import { hasEnded, hasStarted, type Shift } from '@dutylane/domain/schedule/shift';
import { clockLabel, shiftLabel } from '@dutylane/domain/schedule/timing';
import { countOf } from '@dutylane/domain/text/count-of';
import { type ReactElement, useState } from 'react';
import { CandidateList } from '../../components/dispatch/CandidateList';
import { FieldButton } from '../../components/fields/FieldButton';
import { NoDataScreen } from '../../components/frames/NoDataScreen';
import { OnlineButton } from '../../components/frames/OnlineButton';
import { Screen } from '../../components/frames/Screen';
import { Notice } from '../../components/shared/Notice';
import { RecordCard } from '../../components/shared/RecordCard';
import { useMembership } from '../../context/membership';
import { useRuntime } from '../../context/runtime';
import { useCommand } from '../../hooks/shared/useCommand';
import { useMomentPicker } from '../../hooks/shared/useMomentPicker';
import { useRead, useSaved } from '../../hooks/shared/useRead';
import { useNames } from '../../hooks/team/useNames';
import type { ScreenProps } from '../../navigation/routes';
import * as dispatchApi from '../../services/dispatch';
import * as scheduleApi from '../../services/schedule';

const NOBODY = { data: { available: [], unavailable: [] }, failure: undefined };

function effectOf({ hours, wentHomeAt, shiftsToCancel, shift }: SickCallOptions): string {
  const onShifts = wentHomeAt
    ? `ends their work at ${wentHomeAt}`
    : `cancels ${countOf(shiftsToCancel, 'shift')}`;
  const sentences = [
    `Records ${hours} h of sick time and ${onShifts}.`,
    shift && `A stand-in works ${clockLabel(shift)}.`,
    shiftsToCancel > 1 && 'Their later work that day stays uncovered.',
  ];
  return sentences.filter(Boolean).join(' ');
}

function WentHomeField({
  shift,
  value,
  onChange,
}: {
  shift: Shift;
  value: string | null;
  onChange: (time: string | null) => void;
}): ReactElement {
  const { company, now } = useMembership();
  const label = 'Went home at';
  const likeliest = hasEnded(shift, now) ? shift.startTime : localTime(now, company.timezone);
  const { open, picker } = useMomentPicker({
    mode: 'time',
    label,
    value: value ?? likeliest,
    onPick: onChange,
  });
  return (
    <>
      <FieldButton
        label={label}
        text={value ?? undefined}
        placeholder="Did not come in"
        icon="time-outline"
        violations={[]}
        onPress={open}
        onClear={() => onChange(null)}
      />
      {picker}
    </>
  );
}

export function SickCallScreen({ route, navigation }: ScreenProps<'SickCall'>): ReactElement {
  const { shiftId, driverUid } = route.params;
  const { messages } = useRuntime();
  const { now } = useMembership();
  const { nameOf } = useNames();
  const { busy, run } = useCommand();
  const [wentHomeAt, setWentHomeAt] = useState<string | null>(null);
  const [chosenUid, setChosenUid] = useState<string>();
  const shift = useSaved(scheduleApi.shift(shiftId)).data;
  const reading = useRead(dispatchApi.sickCallOptions(shiftId, wentHomeAt));
  const standInUid = reading.data?.available.find(({ uid }) => uid === chosenUid)?.uid;
  if (!shift) return <NoDataScreen title="Sick call" failure={reading.failure} />;

  function confirm(): void {
    run(dispatchApi.recordSickCall(shiftId, { driverUid, wentHomeAt, standInUid }), ({ cover }) => {
      messages.sayDone(
        cover
          ? `Sick time recorded. ${nameOf(cover.driverUid)} is covering.`
          : 'Sick time recorded.',
      );
      navigation.popToTop();
    });
  }

  const refusal = reading.failure?.status === 422 ? reading.failure.problem : undefined;
  const header = (
    <RecordCard icon="medkit" tone="bad" title={nameOf(driverUid)} detail={shiftLabel(shift)}>
      {hasStarted(shift, now) && (
        <WentHomeField
          shift={shift}
          value={wentHomeAt ?? reading.data?.wentHomeAt ?? null}
          onChange={setWentHomeAt}
        />
      )}
      {reading.data && <Notice text={effectOf(reading.data)} />}
      {refusal && <Notice tone="bad" text={refusal.message} />}
    </RecordCard>
  );
  const footer = (
    <OnlineButton
      what="Recording a sick call"
      label={standInUid ? `Confirm with ${nameOf(standInUid)}` : 'Confirm with no stand-in'}
      icon="checkmark"
      busy={busy}
      disabled={!reading.data}
      onPress={confirm}
    />
  );

  return (
    <Screen title="Sick call" footer={footer}>
      <CandidateList
        reading={refusal ? NOBODY : reading}
        header={header}
        chosenUid={standInUid}
        onChoose={setChosenUid}
      />
    </Screen>
  );
}
