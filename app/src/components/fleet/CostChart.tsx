import type { ExpensePage } from '@dutylane/domain/fleet/expense';
import { moneyLabel } from '@dutylane/domain/fleet/money';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';
import { useMembership } from '../../context/membership';
import { colors, layout } from '../../theme';
import { Card } from '../shared/Card';
import { Text } from '../shared/Text';
import { YearPicker } from '../shared/YearPicker';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const CHART_HEIGHT = 64;
const LOWEST_BAR = 3;
const COLUMN_PERCENT = 100 / MONTHS.length;

function Bars({
  centsByMonth,
  currency,
}: {
  centsByMonth: number[];
  currency: string;
}): ReactElement {
  const highest = Math.max(1, ...centsByMonth);
  const spoken = centsByMonth.flatMap((cents, month) =>
    cents > 0 ? `${MONTHS[month]} ${moneyLabel(cents, currency)}` : [],
  );
  return (
    <View accessible role="img" aria-label={`Cost by month: ${spoken.join(', ') || 'none'}`}>
      <Svg width="100%" height={CHART_HEIGHT}>
        {centsByMonth.map((cents, month) => {
          const height = Math.max(LOWEST_BAR, (cents / highest) * CHART_HEIGHT);
          return (
            <Rect
              key={MONTHS[month]}
              x={`${(month + 0.125) * COLUMN_PERCENT}%`}
              y={CHART_HEIGHT - height}
              width={`${0.75 * COLUMN_PERCENT}%`}
              height={height}
              rx={3}
              fill={cents > 0 ? colors.primary : colors.border}
            />
          );
        })}
      </Svg>
      <View style={styles.months}>
        {MONTHS.map((month) => (
          <Text
            key={month}
            variant="chip"
            color={colors.secondary}
            centered
            maxFontSizeMultiplier={1.3}
            style={layout.fill}
          >
            {month[0]}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface Props {
  year: number;
  expenses: ExpensePage | undefined;
  onYearChange: (year: number) => void;
}

/** A year's total, and its cost by month. */
export function CostChart({ year, expenses, onYearChange }: Props): ReactElement {
  const { currency } = useMembership().company;
  return (
    <Card>
      <View style={layout.spread}>
        <View accessible>
          <Text variant="detail">Total for {year}</Text>
          <Text variant="heading">
            {expenses ? moneyLabel(expenses.totalCents, currency) : '–'}
          </Text>
        </View>
        <YearPicker year={year} onChange={onYearChange} />
      </View>
      {expenses && <Bars centsByMonth={expenses.centsByMonth} currency={currency} />}
    </Card>
  );
}

const styles = StyleSheet.create({ months: { flexDirection: 'row', marginTop: 4 } });
