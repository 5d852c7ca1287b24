import type { ImportReport } from '@dutylane/domain/spreadsheets/import';
import { countOf } from '@dutylane/domain/text/count-of';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useRuntime } from '../../context/runtime';
import { useCommand } from '../../hooks/shared/useCommand';
import { useImportPreview } from '../../hooks/spreadsheets/useImportPreview';
import { isPassing } from '../../services/http';
import { confirmImport, type ImportChoices, type ImportFile } from '../../services/spreadsheets';
import { OnlineButton } from '../frames/OnlineButton';
import { Screen } from '../frames/Screen';
import { Button } from '../shared/Button';
import { Notice } from '../shared/Notice';
import { RecordCard } from '../shared/RecordCard';
import { TextButton } from '../shared/TextButton';
import { ColumnMatches } from './ColumnMatches';
import { IMPORT_WORDS } from './import-words';
import { ImportCounts } from './ImportCounts';
import { DateOrderQuestion, ExpenseQuestions } from './ImportQuestions';
import { ProblemList } from './ProblemList';

function Outlook({ report }: { report: ImportReport }): ReactElement {
  if (report.questions.length > 0) {
    const text = `Answer ${countOf(report.questions.length, 'question')} below to go on.`;
    return <Notice tone="warning" text={text} />;
  }
  return (
    <>
      <ImportCounts report={report} />
      {report.warnings.map((warning) => (
        <Notice key={warning} tone="warning" text={warning} />
      ))}
    </>
  );
}

interface Props {
  file: ImportFile;
  vehicleId: string | undefined;
  onChangeFile: () => void;
  onImported: (report: ImportReport) => void;
}

export function ImportPreview({ file, vehicleId, onChangeFile, onImported }: Props): ReactElement {
  const { messages } = useRuntime();
  const [choices, setChoices] = useState<ImportChoices>({ columns: {}, vehicleId });
  const { report, failure, isChecking } = useImportPreview(file, choices);
  const { busy, run } = useCommand();
  usePreventRemove(busy, () => messages.say({ tone: 'info', text: 'The import is nearly done.' }));

  const choose = (change: Partial<ImportChoices>): void => setChoices({ ...choices, ...change });
  const rows = report ? report.created + report.updated : 0;
  const importLabel = rows > 0 ? `Import ${countOf(rows, 'row')}` : 'Import';

  const footer = (
    <OnlineButton
      what="Importing"
      label={isChecking ? 'Checking the file' : importLabel}
      busy={busy || isChecking}
      disabled={rows === 0 || !!failure}
      onPress={() => run(confirmImport(file, choices), onImported)}
    />
  );
  return (
    <Screen title={IMPORT_WORDS[file.kind].title} footer={footer}>
      <ProblemList title="Rows that will be left out" problems={report?.problems ?? []}>
        <RecordCard
          icon="document-text"
          title={file.name}
          detail="Not saved yet"
          end={
            <TextButton
              label="Change"
              spokenLabel="Change the file"
              disabled={busy}
              onPress={onChangeFile}
            />
          }
        >
          {failure ? (
            <Notice tone="bad" text={failure.problem.message} />
          ) : (
            report && <Outlook report={report} />
          )}
          {failure && isPassing(failure) && (
            <Button look="secondary" label="Try again" onPress={() => choose({})} />
          )}
        </RecordCard>
        {report && (
          <>
            <DateOrderQuestion report={report} choices={choices} onChoose={choose} />
            {file.kind === 'expenses' && (
              <ExpenseQuestions report={report} choices={choices} onChoose={choose} />
            )}
            <ColumnMatches
              report={report}
              onChoose={(field, column) =>
                choose({ columns: { ...choices.columns, [field]: column } })
              }
            />
          </>
        )}
      </ProblemList>
    </Screen>
  );
}
