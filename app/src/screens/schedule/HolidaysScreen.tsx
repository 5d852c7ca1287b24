import { fullDateLabel } from '@dutylane/domain/calendar/labels';
import type { Holiday } from '@dutylane/domain/schedule/holiday';
import type { ReactElement } from 'react';
import { RecordList, section } from '../../components/frames/RecordList';
import { Screen } from '../../components/frames/Screen';
import { AddButton } from '../../components/shared/AddButton';
import { IconButton } from '../../components/shared/IconButton';
import { RecordCard } from '../../components/shared/RecordCard';
import { QUEUED } from '../../components/shared/StatusChip';
import { useMembership } from '../../context/membership';
import { useChange } from '../../hooks/shared/useChange';
import { useRead } from '../../hooks/shared/useRead';
import type { ScreenProps } from '../../navigation/routes';
import * as rulesApi from '../../services/rules';
import { tones } from '../../theme';

export function HolidaysScreen({ navigation }: ScreenProps<'Holidays'>): ReactElement {
  const { today } = useMembership();
  const reading = useRead(rulesApi.holidays);
  const makeChange = useChange();
  const holidays = [...(reading.data?.items ?? [])].sort((a, b) => a.date.localeCompare(b.date));
  const add = (): void => navigation.navigate('HolidayEditor');

  function remove(holiday: Holiday): void {
    makeChange(rulesApi.removeHoliday(holiday), {
      confirm: {
        title: `Remove ${holiday.name}?`,
        message: 'It becomes an ordinary day. Generate fills it again.',
        action: 'Remove',
        destructive: true,
      },
      savedMessage: 'Holiday removed.',
    });
  }

  return (
    <Screen title="Company holidays">
      <RecordList
        reading={reading}
        items={[
          ...holidays.filter(({ date }) => date >= today),
          ...section('Past', holidays.filter(({ date }) => date < today).reverse()),
        ]}
        keyOf={(holiday) => holiday.id}
        renderItem={(holiday) => (
          <RecordCard
            icon="flag"
            title={holiday.name}
            detail={fullDateLabel(holiday.date)}
            statuses={[holiday.queued && QUEUED]}
            end={
              <IconButton
                label={`Remove ${holiday.name}`}
                icon="trash-outline"
                color={tones.bad.text}
                onPress={() => remove(holiday)}
              />
            }
          />
        )}
        empty={{
          icon: 'flag-outline',
          title: 'No holidays yet',
          text: 'On a holiday no shifts are generated, and no time off is charged.',
          action: { label: 'Add the first holiday', icon: 'add', onPress: add },
        }}
      />
      {holidays.length > 0 && <AddButton label="Add holiday" onPress={add} />}
    </Screen>
  );
}
