import { yearOf } from '@dutylane/domain/calendar/dates';
import { DUE_KINDS } from '@dutylane/domain/fleet/due-dates';
import { unitLabel, vehicleSummary } from '@dutylane/domain/fleet/vehicle';
import { can } from '@dutylane/domain/team/permissions';
import { type ReactElement, useState } from 'react';
import { StrandedShifts } from '../../components/dispatch/StrandedShifts';
import { CostChart } from '../../components/fleet/CostChart';
import { DueDateRow } from '../../components/fleet/DueDateRow';
import { ExpenseCard } from '../../components/fleet/ExpenseCard';
import { IssueCard } from '../../components/fleet/IssueCard';
import { vehicleStatus } from '../../components/fleet/looks';
import { DetailScreen } from '../../components/frames/DetailScreen';
import { NoDataScreen } from '../../components/frames/NoDataScreen';
import { ShortList } from '../../components/frames/ShortList';
import { Button } from '../../components/shared/Button';
import { Card } from '../../components/shared/Card';
import { QUEUED } from '../../components/shared/StatusChip';
import { useMembership } from '../../context/membership';
import { useOpenIssues } from '../../hooks/fleet/useOpenIssues';
import { useListed } from '../../hooks/shared/useListed';
import { mapReading, useRead } from '../../hooks/shared/useRead';
import { type ScreenProps, useStack } from '../../navigation/routes';
import * as expensesApi from '../../services/expenses';
import * as issuesApi from '../../services/issues';
import * as vehiclesApi from '../../services/vehicles';
import { VehicleActions } from './VehicleActions';

function Costs({ vehicleId }: { vehicleId: string }): ReactElement {
  const navigation = useStack();
  const [year, setYear] = useState(yearOf(useMembership().today));
  const reading = useRead(expensesApi.expenses({ vehicleId, year }));
  return (
    <>
      <CostChart year={year} expenses={reading.data} onYearChange={setYear} />
      <ShortList
        title="Expenses"
        reading={mapReading(reading, (page) => page.items)}
        whenEmpty={`None in ${year}. Tap Add expense to record one.`}
        renderItem={(expense) => <ExpenseCard expense={expense} />}
        onSeeAll={() => navigation.navigate('Expenses', { vehicleId, year })}
      />
    </>
  );
}

function RepairHistory({ vehicleId }: { vehicleId: string }): ReactElement {
  const navigation = useStack();
  const list = { title: 'Repair history', query: { vehicleId, resolved: true } };
  return (
    <ShortList
      title={list.title}
      reading={mapReading(useRead(issuesApi.issues(list.query)), (page) => page.items)}
      whenEmpty="Resolved issues will show here."
      renderItem={(issue) => <IssueCard issue={issue} />}
      onSeeAll={() => navigation.push('Issues', list)}
    />
  );
}

export function VehicleScreen({ route, navigation }: ScreenProps<'Vehicle'>): ReactElement {
  const vehicleId = route.params.id;
  const isManager = can(useMembership().member, 'fleet.manage');
  const { data: vehicle, failure } = useListed(vehiclesApi.vehicles, vehicleId);
  const openIssues = useOpenIssues(vehicleId);
  if (!vehicle) return <NoDataScreen title="Vehicle" failure={failure} />;

  return (
    <DetailScreen
      icon="bus"
      title={unitLabel(vehicle)}
      subtitle={vehicleSummary(vehicle)}
      statuses={[vehicleStatus(vehicle), vehicle.queued && QUEUED]}
    >
      {isManager && (
        <>
          <VehicleActions vehicle={vehicle} openIssues={openIssues.data} />
          <Card>
            {DUE_KINDS.map((kind) => (
              <DueDateRow key={kind} vehicle={vehicle} kind={kind} />
            ))}
          </Card>
          <StrandedShifts vehicleId={vehicleId} />
        </>
      )}
      <ShortList
        title="Open issues"
        reading={openIssues}
        whenEmpty="No open issues."
        renderItem={(issue) => <IssueCard issue={issue} />}
        onSeeAll={() =>
          navigation.push('Issues', { title: 'Open issues', query: { vehicleId, resolved: false } })
        }
      />
      {isManager ? (
        <>
          <Costs vehicleId={vehicleId} />
          <RepairHistory vehicleId={vehicleId} />
        </>
      ) : (
        <Button
          label="Report an issue"
          icon="warning"
          disabled={vehicle.status === 'retired'}
          onPress={() => navigation.navigate('ReportIssue', { vehicleId })}
        />
      )}
    </DetailScreen>
  );
}
