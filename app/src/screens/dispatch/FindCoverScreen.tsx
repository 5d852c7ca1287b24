import type { Candidate, CoverOptions } from '@dutylane/domain/dispatch/cover';
import type { Gap } from '@dutylane/domain/schedule/coverage';
import { shiftLabel } from '@dutylane/domain/schedule/timing';
import { type ReactElement, useState } from 'react';
import { CandidateList } from '../../components/dispatch/CandidateList';
import { OnlineButton } from '../../components/frames/OnlineButton';
import { Screen } from '../../components/frames/Screen';
import { coverageStatus, needLabel } from '../../components/schedule/statuses';
import { Notice } from '../../components/shared/Notice';
import { RecordCard } from '../../components/shared/RecordCard';
import { useRuntime } from '../../context/runtime';
import { useCommand } from '../../hooks/shared/useCommand';
import { useRead } from '../../hooks/shared/useRead';
import type { ScreenProps } from '../../navigation/routes';
import * as dispatchApi from '../../services/dispatch';

function SlotSummary({ slot, shift, available }: CoverOptions): ReactElement {
  const detail = [slot.ruleName, shift && needLabel(slot)].filter(Boolean).join('\n');
  return (
    <>
      <RecordCard
        icon="people"
        title={shiftLabel(shift ?? slot)}
        detail={detail}
        statuses={[coverageStatus(slot)]}
      />
      {!shift && <Notice tone="good" text="This slot needs nobody now." />}
      {shift && available.length === 0 && (
        <Notice
          tone="warning"
          text="Nobody can take it within the rules. You can still add a shift by hand and override a warning."
        />
      )}
    </>
  );
}

export function FindCoverScreen({ route, navigation }: ScreenProps<'FindCover'>): ReactElement {
  const { messages } = useRuntime();
  const reading = useRead(dispatchApi.coverOptions(route.params));
  const { busy, run } = useCommand();
  const [chosenUid, setChosenUid] = useState<string>();
  const options = reading.data;
  const chosen = options?.available.find((candidate) => candidate.uid === chosenUid);
  const gap = options?.gap;

  function assign({ uid, displayName }: Candidate, { startTime, endTime }: Gap): void {
    const needsAnother = options && options.slot.minDrivers - options.slot.covered > 1;
    run(dispatchApi.assignCover({ ...route.params, driverUid: uid, startTime, endTime }), () => {
      messages.sayDone(`${displayName} is covering it.`);
      if (!needsAnother) navigation.goBack();
    });
  }

  const footer = gap && (
    <OnlineButton
      what="Assigning cover"
      label={chosen ? `Assign ${chosen.displayName}` : 'Pick a driver'}
      icon="checkmark"
      busy={busy}
      disabled={!chosen}
      onPress={() => chosen && assign(chosen, gap)}
    />
  );

  return (
    <Screen title="Find cover" footer={footer}>
      <CandidateList
        reading={reading}
        header={options && <SlotSummary {...options} />}
        chosenUid={chosen?.uid}
        onChoose={setChosenUid}
      />
    </Screen>
  );
}
