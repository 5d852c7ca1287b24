import { dayLabel } from '@dutylane/domain/calendar/labels';
import { hoursLabel } from '@dutylane/domain/schedule/timing';
import { countOf } from '@dutylane/domain/text/count-of';
import type { ReactElement } from 'react';
import { RecordList, section } from '../../components/frames/RecordList';
import { Screen } from '../../components/frames/Screen';
import { coverageStatus, needLabel } from '../../components/schedule/statuses';
import { Button } from '../../components/shared/Button';
import { EmptyState } from '../../components/shared/EmptyState';
import { RecordCard } from '../../components/shared/RecordCard';
import { Text } from '../../components/shared/Text';
import { useMembership } from '../../context/membership';
import { useOpenTarget } from '../../hooks/alerts/useOpenTarget';
import type { ScreenProps } from '../../navigation/routes';

export function GeneratedScreen({ route }: ScreenProps<'Generated'>): ReactElement {
  const { summary } = route.params;
  const { today } = useMembership();
  const openTarget = useOpenTarget();
  const openDay = (date: string): void => openTarget({ type: 'day', id: date });
  const shortDays = new Set(summary.shortSlots.map((slot) => slot.date)).size;

  return (
    <Screen
      title="Generated"
      footer={<Button label="See the schedule" onPress={() => openDay(today)} />}
    >
      <RecordList
        header={
          <EmptyState
            icon={shortDays > 0 ? 'warning' : 'checkmark-circle'}
            tone={shortDays > 0 ? 'warning' : 'good'}
            title={`${countOf(summary.created, 'shift')} created`}
            text={
              shortDays > 0
                ? `${countOf(shortDays, 'day is', 'days are')} still short of the minimum.`
                : 'No slot still to start is short of its minimum.'
            }
          />
        }
        items={section('Still short', summary.shortSlots)}
        keyOf={(slot) => `${slot.ruleId} ${slot.date}`}
        renderItem={(slot) => (
          <RecordCard
            icon="people"
            tone="bad"
            title={dayLabel(slot.date)}
            detail={slot.ruleName || hoursLabel(slot)}
            status={coverageStatus(slot)}
            onPress={() => openDay(slot.date)}
          >
            <Text variant="detail">
              {needLabel(slot)}. {slot.why}.
            </Text>
          </RecordCard>
        )}
      />
    </Screen>
  );
}
