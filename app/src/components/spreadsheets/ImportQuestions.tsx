import { EXPENSE_CATEGORY_NAMES, type ExpenseCategory } from '@dutylane/domain/fleet/expense';
import { unitLabel, vehicleSummary } from '@dutylane/domain/fleet/vehicle';
import {
  type ImportQuestion,
  type ImportReport,
  NO_COLUMN,
} from '@dutylane/domain/spreadsheets/import';
import { type ReactElement, useState } from 'react';
import { useVehicles } from '../../hooks/fleet/useVehicles';
import type { ImportChoices } from '../../services/spreadsheets';
import { Choice, optionsFrom } from '../fields/ChoiceField';
import { FieldButton } from '../fields/FieldButton';
import { FieldFrame } from '../fields/FieldFrame';
import { OptionList } from '../fields/OptionList';
import { Card } from '../shared/Card';
import { OptionRow } from '../shared/OptionRow';

interface Props {
  report: ImportReport;
  choices: ImportChoices;
  onChoose: (change: Partial<ImportChoices>) => void;
}

function questionsAbout(choice: keyof ImportChoices, report: ImportReport): ImportQuestion[] {
  return report.questions.filter(({ field }) => field === choice);
}

/** Shown for a file with dates that read two ways, even once their order is settled. */
export function DateOrderQuestion({ report, choices, onChoose }: Props): ReactElement | null {
  const questions = questionsAbout('dateOrder', report);
  const order = choices.dateOrder ?? report.dateOrder;
  if (!order && questions.length === 0) return null;
  return (
    <Card>
      <FieldFrame label="How are dates written?" violations={order ? [] : questions}>
        <OptionRow
          label="Month first"
          detail="03/06 is March 6"
          checked={order === 'month-first'}
          onPress={() => onChoose({ dateOrder: 'month-first' })}
        />
        <OptionRow
          label="Day first"
          detail="03/06 is June 3"
          checked={order === 'day-first'}
          onPress={() => onChoose({ dateOrder: 'day-first' })}
        />
      </FieldFrame>
    </Card>
  );
}

function VehicleQuestion({ report, choices: { vehicleId }, onChoose }: Props): ReactElement {
  const { data: fleet = [], find } = useVehicles();
  const [isOpen, setOpen] = useState(false);
  const chosen = find(vehicleId);
  return (
    <>
      <FieldButton
        label="Vehicle"
        text={chosen && unitLabel(chosen)}
        placeholder="Choose"
        hint={chosen && 'Every row goes to this vehicle.'}
        violations={chosen ? [] : questionsAbout('vehicleId', report)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <OptionList
          title="Vehicle"
          options={fleet.map((vehicle) => ({
            value: vehicle.id,
            label: unitLabel(vehicle),
            detail: vehicle.status === 'retired' ? 'Retired' : vehicleSummary(vehicle),
          }))}
          whenNone="Add or import your vehicles first."
          chosen={vehicleId ? [vehicleId] : []}
          onChange={([id]) => {
            setOpen(false);
            onChoose({ vehicleId: id });
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function ExpenseQuestions(props: Props): ReactElement {
  const { report, choices, onChoose } = props;
  const namesUnits = report.matches.some(
    ({ field, column }) => field === 'unitNumber' && column !== NO_COLUMN,
  );
  return (
    <Card>
      {!namesUnits && <VehicleQuestion {...props} />}
      <Choice
        label="Category"
        hint="For the rows that name none."
        options={optionsFrom(EXPENSE_CATEGORY_NAMES)}
        value={choices.category ?? 'other'}
        violations={[]}
        onChange={(category) => onChoose({ category: category as ExpenseCategory })}
      />
    </Card>
  );
}
