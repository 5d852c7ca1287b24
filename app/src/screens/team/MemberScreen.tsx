import { unitLabel } from '@dutylane/domain/fleet/vehicle';
import { ROLE_NAMES } from '@dutylane/domain/team/permissions';
import type { ReactElement } from 'react';
import { DetailScreen } from '../../components/frames/DetailScreen';
import { NoDataScreen } from '../../components/frames/NoDataScreen';
import { weekdaysLabel } from '../../components/schedule/day-labels';
import { Card } from '../../components/shared/Card';
import { InfoRow } from '../../components/shared/InfoRow';
import { MenuRow } from '../../components/shared/MenuRow';
import { TextButton } from '../../components/shared/TextButton';
import { memberStatuses, ROLE_ICONS } from '../../components/team/looks';
import { useVehicles } from '../../hooks/fleet/useVehicles';
import { useDial } from '../../hooks/shared/useDial';
import { useMember } from '../../hooks/team/useMember';
import type { ScreenProps } from '../../navigation/routes';
import { MemberActions } from './MemberActions';

export function MemberScreen({ route, navigation }: ScreenProps<'Member'>): ReactElement {
  const memberUid = route.params.uid;
  const { data: member, failure } = useMember(memberUid);
  const vehicle = useVehicles().find(member?.usualVehicleId);
  const dial = useDial();
  if (!member) return <NoDataScreen title="Member" failure={failure} />;

  return (
    <DetailScreen
      icon={ROLE_ICONS[member.role]}
      title={member.displayName}
      subtitle={ROLE_NAMES[member.role]}
      statuses={memberStatuses(member)}
    >
      <MemberActions member={member} />
      <Card>
        <InfoRow
          icon="call"
          label="Phone"
          value={member.phone || 'Not set'}
          end={!!member.phone && <TextButton label="Call" onPress={() => dial(member.phone)} />}
        />
        <InfoRow icon="speedometer" label="Weekly limit" value={`${member.maxHoursPerWeek} h`} />
        <InfoRow icon="bus" label="Usual vehicle" value={vehicle ? unitLabel(vehicle) : 'None'} />
        <InfoRow
          icon="calendar"
          label="Work week"
          value={member.workdays ? weekdaysLabel(member.workdays) : 'Follows their rules'}
        />
        <InfoRow
          icon="ban"
          label="Days not available"
          value={weekdaysLabel(member.unavailableWeekdays) || 'None'}
        />
      </Card>
      <Card>
        <MenuRow
          icon="hourglass"
          title="Allowances"
          detail="Yearly hours and balances"
          onPress={() => navigation.navigate('Allowances', { memberUid })}
        />
        {member.active && (
          <MenuRow
            icon="sunny"
            title="File time off"
            onPress={() => navigation.navigate('RequestForm', { memberUid })}
          />
        )}
      </Card>
    </DetailScreen>
  );
}
