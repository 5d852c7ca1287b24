import { yearOf } from '@dutylane/domain/calendar/dates';
import { unitLabel } from '@dutylane/domain/fleet/vehicle';
import { type ReactElement, useState } from 'react';
import { CostChart } from '../../components/fleet/CostChart';
import { ExpenseCard } from '../../components/fleet/ExpenseCard';
import { RecordList } from '../../components/frames/RecordList';
import { Screen } from '../../components/frames/Screen';
import { AddButton } from '../../components/shared/AddButton';
import { TextButton } from '../../components/shared/TextButton';
import { useMembership } from '../../context/membership';
import { useVehicles } from '../../hooks/fleet/useVehicles';
import { usePages } from '../../hooks/shared/usePages';
import type { ScreenProps } from '../../navigation/routes';
import * as expensesApi from '../../services/expenses';

/** A year's expenses, of one vehicle or of the whole fleet. */
export function ExpensesScreen({ route, navigation }: ScreenProps<'Expenses'>): ReactElement {
  const { vehicleId } = route.params;
  const { today } = useMembership();
  const [year, setYear] = useState(route.params.year ?? yearOf(today));
  const reading = usePages(expensesApi.expenses({ vehicleId, year }));
  const vehicles = useVehicles();
  const vehicle = vehicles.find(vehicleId);

  const add = (): void => navigation.navigate('ExpenseEditor', { vehicleId });
  const importFile = (): void => navigation.navigate('Import', { kind: 'expenses', vehicleId });

  return (
    <Screen
      title={vehicle ? `${unitLabel(vehicle)} expenses` : 'Expenses'}
      headerEnd={<TextButton label="Import" icon="document-attach-outline" onPress={importFile} />}
    >
      <RecordList
        reading={reading}
        header={<CostChart year={year} expenses={reading.data} onYearChange={setYear} />}
        items={reading.data?.items}
        keyOf={(expense) => expense.id}
        renderItem={(expense) => (
          <ExpenseCard
            expense={expense}
            vehicle={vehicle ? undefined : vehicles.find(expense.vehicleId)}
          />
        )}
        empty={{
          icon: 'cash-outline',
          title: `No expenses in ${year}`,
          text: 'Add one, or bring in a fuel card’s file.',
          action: { label: 'Add an expense', icon: 'add', onPress: add },
          otherAction: {
            label: 'Import expenses',
            icon: 'document-attach-outline',
            onPress: importFile,
          },
        }}
        onEndReached={reading.loadMore}
      />
      {!!reading.data?.items.length && <AddButton label="Add expense" onPress={add} />}
    </Screen>
  );
}
