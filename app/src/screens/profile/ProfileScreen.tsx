import { can, ROLE_NAMES } from '@dutylane/domain/team/permissions';
import { countOf } from '@dutylane/domain/text/count-of';
import type { ReactElement } from 'react';
import { Scroll } from '../../components/frames/Scroll';
import { TabScreen } from '../../components/frames/TabScreen';
import { weekdaysLabel } from '../../components/schedule/day-labels';
import { Button } from '../../components/shared/Button';
import { Card } from '../../components/shared/Card';
import { MenuRow } from '../../components/shared/MenuRow';
import { RecordCard } from '../../components/shared/RecordCard';
import { SectionTitle } from '../../components/shared/SectionTitle';
import { ROLE_ICONS } from '../../components/team/looks';
import { useMembership } from '../../context/membership';
import { useLeaveCompany } from '../../hooks/profile/useLeaveCompany';
import { useSignOut } from '../../hooks/profile/useSignOut';
import { useUnsent } from '../../hooks/shared/useUnsent';
import { useStack } from '../../navigation/routes';
import { NotificationSwitch } from './NotificationSwitch';

export function ProfileScreen({ hasPushToken }: { hasPushToken: boolean }): ReactElement {
  const navigation = useStack();
  const { account, member, company } = useMembership();
  const unsent = useUnsent();
  const signOut = useSignOut();
  const leaveCompany = useLeaveCompany();
  const daysOff = weekdaysLabel(member.unavailableWeekdays);

  return (
    <TabScreen title="Profile" subtitle={company.name}>
      <Scroll>
        <RecordCard
          icon={ROLE_ICONS[member.role]}
          title={member.displayName}
          detail={`${ROLE_NAMES[member.role]} · ${account.email}`}
        >
          <NotificationSwitch hasPushToken={hasPushToken} />
        </RecordCard>
        <Card>
          <MenuRow
            icon="call"
            title="Phone and availability"
            detail={daysOff ? `Not available: ${daysOff}` : 'Available every day'}
            onPress={() => navigation.navigate('ProfileEditor')}
          />
          <MenuRow
            icon="calendar"
            title="Calendar feed"
            detail="Your shifts in your own calendar"
            onPress={() => navigation.navigate('CalendarFeed')}
          />
          {can(member, 'fleet.manage') && (
            <MenuRow
              icon="share"
              title="Export"
              detail="Spreadsheets for payroll and records"
              onPress={() => navigation.navigate('Export')}
            />
          )}
          {unsent.length > 0 && (
            <MenuRow
              icon="cloud-upload"
              tone="warning"
              title="Not sent"
              detail={countOf(unsent.length, 'entry', 'entries')}
              onPress={() => navigation.navigate('NotSent')}
            />
          )}
        </Card>

        {can(member, 'company.manage') && (
          <>
            <SectionTitle title="Company" />
            <Card>
              <MenuRow
                icon="business"
                title="Company settings"
                onPress={() => navigation.navigate('CompanySettings')}
              />
              <MenuRow
                icon="sunny"
                title="Types of time off"
                onPress={() => navigation.navigate('TimeOffTypes')}
              />
              <MenuRow
                icon="flag"
                title="Company holidays"
                onPress={() => navigation.navigate('Holidays')}
              />
            </Card>
          </>
        )}

        <SectionTitle title="Account" />
        <Card>
          <MenuRow
            icon="key"
            title="Change password"
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <MenuRow icon="exit" tone="bad" title="Leave company" onPress={leaveCompany} />
          <MenuRow
            icon="trash"
            tone="bad"
            title="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
        <Button label="Sign out" icon="log-out-outline" look="secondary" onPress={signOut} />
      </Scroll>
    </TabScreen>
  );
}
