import { type Balance, type BalanceChange, isOverdrawn } from '@dutylane/domain/time-off/balance';
import type { TimeOffType } from '@dutylane/domain/time-off/type';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, tones } from '../../theme';
import { Meter } from '../shared/Meter';
import { Text } from '../shared/Text';

function withoutLimitLabel(type: TimeOffType | undefined): string {
  return type?.unlimited ? 'No limit' : 'Not set';
}

function Gauge({
  title,
  figure,
  detail,
  balance,
}: {
  title: string;
  figure: string;
  detail: (string | false)[];
  balance: Balance;
}): ReactElement {
  const color = isOverdrawn(balance) ? tones.bad.text : undefined;
  const details = [isOverdrawn(balance) && 'Over the allowance', ...detail]
    .filter(Boolean)
    .join(' · ');
  return (
    <View accessible style={styles.gauge}>
      <View style={layout.spread}>
        <Text variant="strong">{title}</Text>
        <Text variant="strong" color={color}>
          {figure}
        </Text>
      </View>
      {balance.allowanceHours !== null && (
        <Meter
          value={balance.remainingHours ?? 0}
          max={balance.allowanceHours}
          trackColor={color}
        />
      )}
      {!!details && (
        <Text variant="detail" color={color}>
          {details}
        </Text>
      )}
    </View>
  );
}

/** What is left of one type of time off. */
export function BalanceMeter({
  balance,
  type,
}: {
  balance: Balance;
  type: TimeOffType | undefined;
}): ReactElement {
  const { allowanceHours, remainingHours, usedHours, pendingHours } = balance;
  return (
    <Gauge
      title={type?.name ?? 'Time off'}
      figure={
        remainingHours === null
          ? withoutLimitLabel(type)
          : `${remainingHours} of ${allowanceHours} h left`
      }
      detail={[
        usedHours > 0 && `${usedHours} h used`,
        pendingHours > 0 && `${pendingHours} h pending`,
      ]}
      balance={balance}
    />
  );
}

/** What a request does to a year's balance. */
export function BalanceChangeMeter({
  change,
  type,
}: {
  change: BalanceChange;
  type: TimeOffType | undefined;
}): ReactElement {
  const { before, after } = change;
  return (
    <Gauge
      title={`${type?.name ?? 'Time off'}, ${after.year}`}
      figure={
        after.remainingHours === null
          ? withoutLimitLabel(type)
          : `${before.remainingHours} h → ${after.remainingHours} h`
      }
      detail={[after.pendingHours > 0 && `${after.pendingHours} h more pending`]}
      balance={after}
    />
  );
}

const styles = StyleSheet.create({ gauge: { gap: 6 } });
