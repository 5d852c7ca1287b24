import {
  type ColumnMatch,
  type ImportReport,
  NO_COLUMN,
} from '@dutylane/domain/spreadsheets/import';
import { type ReactElement, useState } from 'react';
import { OptionList } from '../fields/OptionList';
import { Card } from '../shared/Card';
import { MenuRow } from '../shared/MenuRow';
import type { RecordLineProps } from '../shared/RecordCard';
import { SectionTitle } from '../shared/SectionTitle';
import { Text } from '../shared/Text';

function lookOf(
  match: ColumnMatch,
  { headings, questions }: ImportReport,
): Omit<RecordLineProps, 'title'> {
  const question = questions.find(({ field }) => field === match.field);
  if (question) return { icon: 'help', tone: 'bad', detail: question.message };
  if (match.column === NO_COLUMN) return { icon: 'remove', tone: 'neutral', detail: 'No column' };
  const detail = `“${headings[match.column - 1]}” · ${match.example || 'empty'}`;
  return { icon: 'checkmark', tone: 'good', detail };
}

interface Props {
  report: ImportReport;
  onChoose: (field: string, column: number) => void;
}

/** Which column became which field. Tapping a field corrects it. */
export function ColumnMatches({ report, onChoose }: Props): ReactElement {
  const [correcting, setCorrecting] = useState<ColumnMatch>();
  const options = ['No column', ...report.headings].map((label, column) => ({
    label,
    value: String(column),
  }));
  return (
    <Card>
      <SectionTitle
        title="Columns"
        end={<Text variant="detail">Headings in row {report.headerRow}</Text>}
      />
      {report.matches.map((match) => (
        <MenuRow
          key={match.field}
          title={match.label}
          {...lookOf(match, report)}
          onPress={() => setCorrecting(match)}
        />
      ))}
      {correcting && (
        <OptionList
          title={`Column for ${correcting.label.toLowerCase()}`}
          options={options}
          whenNone="The file has no columns."
          chosen={[String(correcting.column)]}
          onChange={([column]) => {
            setCorrecting(undefined);
            onChoose(correcting.field, Number(column));
          }}
          onClose={() => setCorrecting(undefined)}
        />
      )}
    </Card>
  );
}
