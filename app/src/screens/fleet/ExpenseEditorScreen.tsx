import {
  type Expense,
  EXPENSE_CATEGORY_NAMES,
  newExpenseSchema,
} from '@dutylane/domain/fleet/expense';
import { issueLabel } from '@dutylane/domain/fleet/issue';
import { plainAmount } from '@dutylane/domain/fleet/money';
import type { ReactElement } from 'react';
import { ChoiceField, optionsFrom } from '../../components/fields/ChoiceField';
import { DateField } from '../../components/fields/MomentField';
import { PickField } from '../../components/fields/PickField';
import { TextField } from '../../components/fields/TextField';
import { AmountField, withCents } from '../../components/fleet/AmountField';
import { VehicleField } from '../../components/fleet/VehicleField';
import { FormScreen } from '../../components/frames/FormScreen';
import { NoDataScreen } from '../../components/frames/NoDataScreen';
import { Button } from '../../components/shared/Button';
import { Card } from '../../components/shared/Card';
import { useMembership } from '../../context/membership';
import { useChange } from '../../hooks/shared/useChange';
import { useQueuedForm } from '../../hooks/shared/useQueuedForm';
import { useRead, useSaved } from '../../hooks/shared/useRead';
import type { Routes, ScreenProps } from '../../navigation/routes';
import * as expensesApi from '../../services/expenses';
import * as issuesApi from '../../services/issues';

function LinkedIssueField({
  vehicleId,
  issueId,
}: {
  vehicleId: string;
  issueId: string | null;
}): ReactElement {
  const issues = useRead(issuesApi.issues({ vehicleId })).data?.items;
  const linked = useSaved(issueId ? issuesApi.issue(issueId) : null).data;
  return (
    <PickField
      name="issueId"
      label="Linked issue"
      options={(issues ?? []).map((issue) => ({
        value: issue.id,
        label: issueLabel(issue),
        detail: issue.description,
      }))}
      text={linked && issueLabel(linked)}
      whenEmpty="None"
      whenNone={
        issues
          ? 'Nothing has been reported on this vehicle.'
          : 'This vehicle’s issues are not saved on this phone.'
      }
    />
  );
}

function ExpenseForm({
  expense,
  vehicleId,
  issueId,
}: Routes['ExpenseEditor'] & { expense?: Expense }): ReactElement {
  const { today } = useMembership();
  const makeChange = useChange();
  const form = useQueuedForm({
    edited: expense,
    initialValues: {
      vehicleId: expense?.vehicleId ?? vehicleId ?? null,
      amountCents: expense ? plainAmount(expense.amountCents) : '',
      category: expense?.category ?? (issueId ? 'repair' : null),
      date: expense?.date ?? today,
      vendor: expense?.vendor ?? '',
      issueId: expense?.issueId ?? issueId ?? null,
    },
    schema: newExpenseSchema,
    toInput: withCents,
    change: (input, context) =>
      expense
        ? expensesApi.editExpense(expense, context.edit)
        : expensesApi.addExpense(input, context),
    savedMessage: 'Expense saved.',
  });

  function remove(saved: Expense): void {
    makeChange(expensesApi.removeExpense(saved), {
      confirm: {
        title: 'Remove this expense?',
        message: 'This cannot be undone.',
        action: 'Remove',
        destructive: true,
      },
      savedMessage: 'Expense removed.',
      onDone: form.finish,
    });
  }

  return (
    <FormScreen
      title={expense ? 'Correct expense' : 'New expense'}
      form={form}
      submit={{ label: 'Save expense' }}
    >
      <Card>
        <VehicleField name="vehicleId" label="Vehicle" />
        <AmountField label="Amount" />
        <ChoiceField
          name="category"
          label="Category"
          options={optionsFrom(EXPENSE_CATEGORY_NAMES)}
        />
        <DateField name="date" label="Date" />
        <TextField name="vendor" label="Vendor" placeholder="Optional" autoCapitalize="words" />
        {!!form.values.vehicleId && (
          <LinkedIssueField vehicleId={form.values.vehicleId} issueId={form.values.issueId} />
        )}
      </Card>
      {expense && (
        <Button label="Remove expense" icon="trash" look="danger" onPress={() => remove(expense)} />
      )}
    </FormScreen>
  );
}

export function ExpenseEditorScreen({ route }: ScreenProps<'ExpenseEditor'>): ReactElement {
  const { id, vehicleId, issueId } = route.params;
  const { data: expense, failure } = useRead(id ? expensesApi.expense(id) : null);
  if (id && !expense) return <NoDataScreen title="Correct expense" failure={failure} />;
  return <ExpenseForm expense={expense} vehicleId={vehicleId} issueId={issueId} />;
}
