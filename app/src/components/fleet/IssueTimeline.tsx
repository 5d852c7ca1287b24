import { fullDateLabel, instantLabel } from '@dutylane/domain/calendar/labels';
import { instantAt } from '@dutylane/domain/calendar/zone';
import { type Expense, EXPENSE_CATEGORY_NAMES } from '@dutylane/domain/fleet/expense';
import type { Issue, IssueNote } from '@dutylane/domain/fleet/issue';
import { moneyLabel } from '@dutylane/domain/fleet/money';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMembership } from '../../context/membership';
import { useNames } from '../../hooks/team/useNames';
import { colors, layout } from '../../theme';
import { Card } from '../shared/Card';
import { IconTile } from '../shared/IconTile';
import type { Status } from '../shared/StatusChip';
import { Text } from '../shared/Text';
import { TextButton } from '../shared/TextButton';
import { issueStatus } from './looks';

const EVENTS_AT_A_TIME = 20;

interface Event extends Status {
  at: number;
  detail: string;
  note?: string;
}

/** An issue's moves, notes and linked expenses, oldest first. */
export function IssueTimeline({
  issue,
  expenses,
}: {
  issue: Issue;
  expenses: Expense[];
}): ReactElement {
  const { timezone } = useMembership().company;
  const { nameOf } = useNames();
  const [shown, setShown] = useState(EVENTS_AT_A_TIME);

  function fromNote(look: Status, { at, by, note }: IssueNote): Event {
    return {
      ...look,
      at: Date.parse(at),
      detail: `${instantLabel(new Date(at), timezone)} · ${nameOf(by)}`,
      note,
    };
  }

  function fromExpense({ date, category, amountCents, currency, vendor }: Expense): Event {
    return {
      label: `${EXPENSE_CATEGORY_NAMES[category]} · ${moneyLabel(amountCents, currency)}`,
      tone: 'neutral',
      icon: 'cash',
      at: instantAt(date, '23:59', timezone),
      detail: [fullDateLabel(date), vendor].filter(Boolean).join(' · '),
    };
  }

  const events = [
    ...issue.history.map((move) => fromNote(issueStatus(move.status), move)),
    ...issue.notes.map((note) =>
      fromNote({ label: 'Note', tone: 'neutral', icon: 'chatbubble' }, note),
    ),
    ...expenses.map(fromExpense),
  ].sort((a, b) => a.at - b.at);

  return (
    <Card>
      {events.length > shown && (
        <TextButton label="Show earlier" onPress={() => setShown(shown + EVENTS_AT_A_TIME)} />
      )}
      {events.slice(-shown).map(({ icon, tone, label, detail, note }, index) => (
        <View key={index} accessible style={styles.event}>
          <IconTile icon={icon} tone={tone} size={36} round />
          <View style={layout.fill}>
            <Text variant="strong">{label}</Text>
            <Text variant="detail">{detail}</Text>
            {!!note && (
              <Text variant="detail" color={colors.text}>
                {note}
              </Text>
            )}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ event: { ...layout.row, alignItems: 'flex-start' } });
