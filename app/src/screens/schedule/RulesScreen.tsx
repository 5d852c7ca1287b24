import { shortDateLabel } from '@dutylane/domain/calendar/labels';
import { hasRuleEnded, type Rule, ruleLabel } from '@dutylane/domain/schedule/rule';
import { clockLabel } from '@dutylane/domain/schedule/timing';
import { countOf } from '@dutylane/domain/text/count-of';
import type { ReactElement } from 'react';
import { OnlineButton } from '../../components/frames/OnlineButton';
import { RecordList, section } from '../../components/frames/RecordList';
import { Screen } from '../../components/frames/Screen';
import { weekdaysLabel } from '../../components/schedule/day-labels';
import { AddButton } from '../../components/shared/AddButton';
import { RecordCard } from '../../components/shared/RecordCard';
import { QUEUED, type Status } from '../../components/shared/StatusChip';
import { useMembership } from '../../context/membership';
import { useCommand } from '../../hooks/shared/useCommand';
import { useRead } from '../../hooks/shared/useRead';
import type { ScreenProps } from '../../navigation/routes';
import type { Shown } from '../../services/read';
import * as rulesApi from '../../services/rules';

function statusOf(rule: Shown<Rule>, today: string): Status {
  if (rule.queued) return QUEUED;
  if (hasRuleEnded(rule, today)) return { label: 'Ended', tone: 'neutral', icon: 'stop-circle' };
  if (rule.validTo === today) return { label: 'Ends today', tone: 'neutral', icon: 'stop-circle' };
  if (!rule.lastGeneratedThrough)
    return { label: 'Not generated yet', tone: 'warning', icon: 'time' };
  return {
    label: `Generated to ${shortDateLabel(rule.lastGeneratedThrough)}`,
    tone: 'good',
    icon: 'checkmark-circle',
  };
}

function describe(rule: Rule): string {
  const when = [weekdaysLabel(rule.weekdays), rule.name && clockLabel(rule)]
    .filter(Boolean)
    .join(' · ');
  return `${when}\nMin ${rule.minDrivers}, max ${rule.maxDrivers} · ${countOf(rule.driverUids.length, 'driver')}`;
}

export function RulesScreen({ navigation }: ScreenProps<'Rules'>): ReactElement {
  const { today } = useMembership();
  const reading = useRead(rulesApi.rules);
  const { busy, run } = useCommand();
  const rules = reading.data?.items ?? [];
  const running = rules.filter((rule) => !hasRuleEnded(rule, today));
  const addRule = (): void => navigation.navigate('RuleEditor', {});

  const generate = running.length > 0 && (
    <OnlineButton
      what="Generating"
      label={busy ? 'Planning 8 weeks…' : 'Generate'}
      icon="sparkles"
      busy={busy}
      onPress={() =>
        run(rulesApi.generate, (summary) => navigation.navigate('Generated', { summary }))
      }
    />
  );

  return (
    <Screen title="Recurring rules" footer={generate}>
      <RecordList
        reading={reading}
        items={[
          ...running,
          ...section(
            'Past rules',
            rules.filter((rule) => hasRuleEnded(rule, today)),
          ),
        ]}
        keyOf={(rule) => rule.id}
        renderItem={(rule) => (
          <RecordCard
            icon="repeat"
            title={ruleLabel(rule)}
            detail={describe(rule)}
            statuses={[statusOf(rule, today)]}
            onPress={() => navigation.navigate('RuleEditor', { id: rule.id })}
          />
        )}
        empty={{
          icon: 'repeat',
          title: 'No rules yet',
          text: 'Say how many drivers you need and when. Dutylane fills the next 8 weeks.',
          action: { label: 'Add the first rule', icon: 'add', onPress: addRule },
        }}
      />
      {rules.length > 0 && <AddButton label="Add rule" onPress={addRule} />}
    </Screen>
  );
}
