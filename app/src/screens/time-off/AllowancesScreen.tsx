import { yearOf } from '@dutylane/domain/calendar/dates';
import type { Balance } from '@dutylane/domain/time-off/balance';
import { type ReactElement, useState } from 'react';
import { RecordList } from '../../components/frames/RecordList';
import { Screen } from '../../components/frames/Screen';
import { Card } from '../../components/shared/Card';
import { SectionTitle } from '../../components/shared/SectionTitle';
import { QUEUED, StatusChips } from '../../components/shared/StatusChip';
import { Text } from '../../components/shared/Text';
import { YearPicker } from '../../components/shared/YearPicker';
import { BalanceMeter } from '../../components/time-off/BalanceMeter';
import { useMembership } from '../../context/membership';
import { useRead } from '../../hooks/shared/useRead';
import { useNames } from '../../hooks/team/useNames';
import { useTypes } from '../../hooks/time-off/useTypes';
import type { ScreenProps } from '../../navigation/routes';
import type { Shown } from '../../services/read';
import * as timeOffApi from '../../services/time-off';

export function AllowancesScreen({ route, navigation }: ScreenProps<'Allowances'>): ReactElement {
  const { memberUid } = route.params;
  const { today } = useMembership();
  const { nameOf } = useNames();
  const types = useTypes();
  const [year, setYear] = useState(yearOf(today));
  const reading = useRead(timeOffApi.balances(memberUid, year));

  function renderBalance(balance: Shown<Balance>): ReactElement {
    const type = types.find(balance.typeId);
    const edit = type?.unlimited
      ? undefined
      : () => navigation.navigate('AllowanceEditor', { memberUid, balance });
    return (
      <Card onPress={edit}>
        <BalanceMeter balance={balance} type={type} />
        <StatusChips statuses={[balance.queued && QUEUED]} />
        {edit && <Text variant="link">Set allowance</Text>}
      </Card>
    );
  }

  return (
    <Screen title="Allowances">
      <RecordList
        reading={reading}
        header={
          <SectionTitle
            title={nameOf(memberUid)}
            end={<YearPicker year={year} onChange={setYear} />}
          />
        }
        items={reading.data?.items}
        keyOf={(balance) => balance.typeId}
        renderItem={renderBalance}
      />
    </Screen>
  );
}
