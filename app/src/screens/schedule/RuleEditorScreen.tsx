import { checkRule, hasRuleEnded, newRuleSchema, type Rule } from '@dutylane/domain/schedule/rule';
import type { ReactElement } from 'react';
import { DateField } from '../../components/fields/MomentField';
import { MultiPickField } from '../../components/fields/PickField';
import { SwitchField } from '../../components/fields/SwitchField';
import { TextField } from '../../components/fields/TextField';
import { WeekdaysField } from '../../components/fields/WeekdaysField';
import { FormScreen } from '../../components/frames/FormScreen';
import { NoDataScreen } from '../../components/frames/NoDataScreen';
import { ClockFields } from '../../components/schedule/ClockFields';
import { TimezoneNote } from '../../components/schedule/TimezoneNote';
import { Button } from '../../components/shared/Button';
import { Card } from '../../components/shared/Card';
import { useMembership } from '../../context/membership';
import { useRuntime } from '../../context/runtime';
import { useRulePreview } from '../../hooks/schedule/useRulePreview';
import { useChange } from '../../hooks/shared/useChange';
import { useListed } from '../../hooks/shared/useListed';
import { useQueuedForm } from '../../hooks/shared/useQueuedForm';
import { useNames } from '../../hooks/team/useNames';
import type { ScreenProps } from '../../navigation/routes';
import * as rulesApi from '../../services/rules';

function EndRuleButton({
  rule,
  onEnded,
}: {
  rule: Rule;
  onEnded: () => void;
}): ReactElement | null {
  const { messages } = useRuntime();
  const { today } = useMembership();
  const askWithPreview = useRulePreview();
  const makeChange = useChange();
  if (hasRuleEnded(rule, today) || rule.validTo === today) return null;

  async function end(): Promise<void> {
    const question = { title: 'End this rule after today?', action: 'End rule', destructive: true };
    const objection = await askWithPreview(rulesApi.previewEnd(rule), question);
    if (!objection)
      makeChange(rulesApi.endRule(rule, today), { savedMessage: 'Rule ended.', onDone: onEnded });
    else if (objection !== 'held') messages.sayFailed(objection.message);
  }

  return <Button label="End rule" icon="stop-circle" look="danger" onPress={() => void end()} />;
}

function RuleForm({ rule }: { rule?: Rule }): ReactElement {
  const { today } = useMembership();
  const { activeOptions } = useNames();
  const askWithPreview = useRulePreview();

  const form = useQueuedForm({
    edited: rule,
    initialValues: {
      name: rule?.name ?? '',
      weekdays: rule?.weekdays ?? [1, 2, 3, 4, 5],
      startTime: rule?.startTime ?? '06:00',
      endTime: rule?.endTime ?? '14:00',
      minDrivers: String(rule?.minDrivers ?? 1),
      maxDrivers: String(rule?.maxDrivers ?? 2),
      driverUids: rule?.driverUids ?? [],
      validFrom: rule?.validFrom ?? today,
      validTo: rule?.validTo ?? null,
      runsOnHolidays: rule?.runsOnHolidays ?? false,
    },
    schema: newRuleSchema,
    check: checkRule,
    beforeSave:
      rule &&
      (({ edit }) =>
        askWithPreview(rulesApi.previewEdit(rule, edit), {
          title: 'Change this rule?',
          action: 'Save',
        })),
    change: (input, context) =>
      rule ? rulesApi.editRule(rule, context.edit) : rulesApi.addRule(input, context),
    savedMessage: 'Rule saved. Generate fills its empty seats.',
  });

  return (
    <FormScreen title={rule ? 'Edit rule' : 'New rule'} form={form} submit={{ label: 'Save rule' }}>
      <Card>
        <TextField name="name" label="Name" placeholder="Optional, such as Early run" />
        <WeekdaysField name="weekdays" label="Weekdays" />
        <ClockFields />
        <TimezoneNote />
      </Card>
      <Card>
        <TextField
          name="minDrivers"
          label="Minimum drivers"
          inputMode="numeric"
          selectTextOnFocus
        />
        <TextField
          name="maxDrivers"
          label="Maximum drivers"
          inputMode="numeric"
          selectTextOnFocus
        />
        <MultiPickField
          name="driverUids"
          label="Drivers"
          hint="They take turns in the order that you choose them."
          options={activeOptions}
          whenNone="Add members on the Team tab."
        />
      </Card>
      <Card>
        <DateField name="validFrom" label="First day" />
        <DateField name="validTo" label="Last day" whenEmpty="No end" />
        <SwitchField name="runsOnHolidays" label="Runs on holidays" />
      </Card>
      {rule && <EndRuleButton rule={rule} onEnded={form.finish} />}
    </FormScreen>
  );
}

export function RuleEditorScreen({ route }: ScreenProps<'RuleEditor'>): ReactElement {
  const { id } = route.params;
  const { data: rule, failure } = useListed(rulesApi.rules, id);
  if (id && !rule) return <NoDataScreen title="Edit rule" failure={failure} />;
  return <RuleForm rule={rule} />;
}
