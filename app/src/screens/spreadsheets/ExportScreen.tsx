import { dateRangeSchema } from '@dutylane/domain/api/queries';
import { addDays, weekOf, yearOf } from '@dutylane/domain/calendar/dates';
import {
  EXPORT_KINDS,
  EXPORT_PERMISSIONS,
  exportFileName,
  type ExportKind,
  type ExportPeriod,
  exportYearSchema,
} from '@dutylane/domain/spreadsheets/export';
import { can } from '@dutylane/domain/team/permissions';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { object, type Schema } from 'yup';
import { ChoiceField, type Option } from '../../components/fields/ChoiceField';
import { DateField } from '../../components/fields/MomentField';
import { FormScreen } from '../../components/frames/FormScreen';
import { Card } from '../../components/shared/Card';
import { OptionRow } from '../../components/shared/OptionRow';
import { useAccountStores } from '../../context/account';
import { useMembership } from '../../context/membership';
import { useForm } from '../../hooks/shared/useForm';
import { useShareCsv } from '../../hooks/spreadsheets/useShareCsv';
import { downloadExport } from '../../services/spreadsheets';

const EXPORTS: Record<ExportKind, { label: string; detail: string; period: Schema<ExportPeriod> }> =
  {
    hours: {
      label: 'Hours for payroll',
      detail: 'Shifts and time off, by member and day',
      period: dateRangeSchema,
    },
    timeoff: {
      label: 'Time off',
      detail: 'Every request and its decision',
      period: exportYearSchema,
    },
    vehicles: { label: 'Vehicles', detail: 'The fleet and its due dates', period: object() },
    expenses: {
      label: 'Expenses',
      detail: 'Every cost, by date and vehicle',
      period: exportYearSchema,
    },
  };

const YEARS_OFFERED = 7;

/** From next year, for which time off may be booked already. */
function yearOptions(thisYear: number): Option[] {
  const years = Array.from({ length: YEARS_OFFERED }, (_, back) => String(thisYear + 1 - back));
  return [
    { value: '', label: 'All years' },
    ...years.map((year) => ({ value: year, label: year })),
  ];
}

export function ExportScreen(): ReactElement {
  const { member, today } = useMembership();
  const { send } = useAccountStores();
  const shareCsv = useShareCsv();
  const kinds = EXPORT_KINDS.filter((each) => can(member, EXPORT_PERMISSIONS[each]));
  const [kind, setKind] = useState(kinds[0] ?? 'vehicles');

  const lastWeek = weekOf(addDays(today, -7));
  const form = useForm({
    initialValues: { ...lastWeek, year: String(yearOf(today)) },
    schema: EXPORTS[kind].period,
    toInput: (values) => ({ ...values, year: values.year || undefined }),
    async save(period) {
      const reply = await send<string>(downloadExport(kind, period));
      if (!reply.ok) return reply.problem;
      return (await shareCsv(exportFileName(kind, period), reply.data)) ? null : 'held';
    },
  });

  return (
    <FormScreen
      title="Export"
      form={form}
      submit={{ label: 'Share CSV file', icon: 'share-outline' }}
      onlineOnly="Exporting"
    >
      <Card>
        <View role="radiogroup">
          {kinds.map((each) => (
            <OptionRow
              key={each}
              label={EXPORTS[each].label}
              detail={EXPORTS[each].detail}
              checked={each === kind}
              onPress={() => setKind(each)}
            />
          ))}
        </View>
      </Card>
      {kind === 'hours' && (
        <Card>
          <DateField name="from" label="From" />
          <DateField
            name="to"
            label="To"
            hint="These are scheduled hours. A night shift counts on the day that it starts."
          />
        </Card>
      )}
      {(kind === 'timeoff' || kind === 'expenses') && (
        <Card>
          <ChoiceField name="year" label="Year" options={yearOptions(yearOf(today))} />
        </Card>
      )}
    </FormScreen>
  );
}
