import type { ImportReport } from '@dutylane/domain/spreadsheets/import';
import { countOf } from '@dutylane/domain/text/count-of';
import type { ReactElement } from 'react';
import type { ImportFile } from '../../services/spreadsheets';
import { Screen } from '../frames/Screen';
import { Button } from '../shared/Button';
import { Notice } from '../shared/Notice';
import { RecordCard } from '../shared/RecordCard';
import { IMPORT_WORDS } from './import-words';
import { ImportCounts } from './ImportCounts';
import { ProblemList } from './ProblemList';

interface Props {
  file: ImportFile;
  report: ImportReport;
  onDone: () => void;
}

export function ImportResult({ file, report, onDone }: Props): ReactElement {
  return (
    <Screen title={IMPORT_WORDS[file.kind].title} footer={<Button label="Done" onPress={onDone} />}>
      <ProblemList title="Rows that were left out" problems={report.problems}>
        <RecordCard
          icon="checkmark-done"
          tone="good"
          title={`${countOf(report.created + report.updated, 'row')} imported`}
          detail={file.name}
        >
          <ImportCounts report={report} />
        </RecordCard>
        {report.leftOut > 0 && (
          <Notice text="Fix the rows below and import the whole file again. Nothing is added twice." />
        )}
      </ProblemList>
    </Screen>
  );
}
