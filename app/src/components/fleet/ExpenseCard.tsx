import { fullDateLabel } from '@dutylane/domain/calendar/labels';
import { type Expense, EXPENSE_CATEGORY_NAMES } from '@dutylane/domain/fleet/expense';
import { moneyLabel } from '@dutylane/domain/fleet/money';
import { unitLabel, type Vehicle } from '@dutylane/domain/fleet/vehicle';
import type { ReactElement } from 'react';
import { useStack } from '../../navigation/routes';
import type { Shown } from '../../services/read';
import { RecordCard } from '../shared/RecordCard';
import { QUEUED } from '../shared/StatusChip';
import { EXPENSE_ICONS } from './looks';

/** The vehicle is given where a list holds the expenses of several. */
export function ExpenseCard({
  expense,
  vehicle,
}: {
  expense: Shown<Expense>;
  vehicle?: Vehicle;
}): ReactElement {
  const navigation = useStack();
  return (
    <RecordCard
      icon={EXPENSE_ICONS[expense.category]}
      title={`${EXPENSE_CATEGORY_NAMES[expense.category]} · ${moneyLabel(expense.amountCents, expense.currency)}`}
      detail={[vehicle && unitLabel(vehicle), fullDateLabel(expense.date), expense.vendor]
        .filter(Boolean)
        .join(' · ')}
      statuses={[expense.queued && QUEUED]}
      onPress={() => navigation.navigate('ExpenseEditor', { id: expense.id })}
    />
  );
}
