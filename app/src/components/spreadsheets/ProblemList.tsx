import type { ImportProblem } from '@dutylane/domain/spreadsheets/import';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { tones } from '../../theme';
import { RecordList, section } from '../frames/RecordList';
import { Card } from '../shared/Card';
import { Text } from '../shared/Text';

function ProblemCard({
  problem: { row, column, message },
}: {
  problem: ImportProblem;
}): ReactElement {
  return (
    <Card>
      <View accessible>
        <Text variant="link" color={tones.bad.text}>
          {column ? `Row ${row} · ${column}` : `Row ${row}`}
        </Text>
        <Text>{message}</Text>
      </View>
    </Card>
  );
}

interface Props {
  title: string;
  problems: ImportProblem[];
  /** Scrolls above the problems. */
  children: ReactNode;
}

export function ProblemList({ title, problems, children }: Props): ReactElement {
  return (
    <RecordList
      header={children}
      items={section(title, problems)}
      keyOf={({ row, column, message }) => `${row} ${column} ${message}`}
      renderItem={(problem) => <ProblemCard problem={problem} />}
    />
  );
}
