import { type CalendarDate, weekOf } from '@dutylane/domain/calendar/dates';
import { localTime } from '@dutylane/domain/calendar/zone';
import { can } from '@dutylane/domain/team/permissions';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AttentionBar } from '../../components/dispatch/AttentionBar';
import { SyncNotices } from '../../components/frames/SyncNotices';
import { DayStrip } from '../../components/schedule/DayStrip';
import { OwnFigures } from '../../components/schedule/OwnFigures';
import { ScheduleHeader } from '../../components/schedule/ScheduleHeader';
import { TimezoneNote } from '../../components/schedule/TimezoneNote';
import { turnWeeks, WeekPager } from '../../components/schedule/WeekPager';
import { WeekSwipe } from '../../components/schedule/WeekSwipe';
import { AddButton } from '../../components/shared/AddButton';
import { TextButton } from '../../components/shared/TextButton';
import { type Membership, useMembership } from '../../context/membership';
import { useSaved } from '../../hooks/shared/useRead';
import { useStack } from '../../navigation/routes';
import * as scheduleApi from '../../services/schedule';
import { colors, layout, radius, space } from '../../theme';
import { Week } from './Week';

function greetingFor({ member, company, now }: Membership): string {
  const time = localTime(now, company.timezone);
  const [firstName] = member.displayName.split(' ');
  if (time < '12:00') return `Good morning, ${firstName}`;
  return `Good ${time < '18:00' ? 'afternoon' : 'evening'}, ${firstName}`;
}

export function ScheduleScreen({
  date,
  onDateChange,
}: {
  date: CalendarDate;
  onDateChange: (date: CalendarDate) => void;
}): ReactElement {
  const navigation = useStack();
  const membership = useMembership();
  const { member, company, today } = membership;
  const isAdmin = can(member, 'schedule.manage');
  const isManager = can(member, 'fleet.manage');
  const [showsEveryone, setShowsEveryone] = useState(isManager);
  const slots = useSaved(scheduleApi.coverage(weekOf(date))).data?.items ?? [];

  return (
    <View style={layout.fill}>
      <ScheduleHeader greeting={isManager ? company.name : greetingFor(membership)}>
        {!isManager && <OwnFigures onOpenShift={(id) => navigation.navigate('Shift', { id })} />}
        <WeekPager date={date} today={today} onChange={onDateChange} />
        {isManager && <DayStrip date={date} slots={slots} onSelect={onDateChange} />}
      </ScheduleHeader>

      <View style={styles.sheet}>
        <SyncNotices withUnsent />
        <View style={styles.tools}>
          <View style={layout.spread}>
            <TextButton
              label={showsEveryone ? 'Only mine' : 'Show everyone'}
              icon={showsEveryone ? 'person-outline' : 'people-outline'}
              onPress={() => setShowsEveryone(!showsEveryone)}
            />
            {isAdmin && (
              <TextButton
                label="Recurring rules"
                icon="repeat"
                onPress={() => navigation.navigate('Rules')}
              />
            )}
          </View>
          {isManager && <AttentionBar onSeeAll={() => navigation.navigate('Attention')} />}
          <TimezoneNote />
        </View>
        <WeekSwipe onTurn={(weeks) => onDateChange(turnWeeks(date, weeks, today))}>
          <Week date={date} showsEveryone={showsEveryone} />
        </WeekSwipe>
        <AddButton
          label={isAdmin ? 'Add shift' : 'Add my shift'}
          showLabel={!isAdmin}
          onPress={() => navigation.navigate('ShiftEditor', { date })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flex: 1,
    marginTop: -radius.sheet,
    paddingTop: 4,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  tools: { gap: 2, paddingHorizontal: space.gutter, paddingBottom: 4 },
});
