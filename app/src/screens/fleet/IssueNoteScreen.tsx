import { type Issue, MAX_DESCRIPTION_LENGTH, newNoteSchema } from '@dutylane/domain/fleet/issue';
import type { ReactElement } from 'react';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/frames/FormScreen';
import { NoDataScreen } from '../../components/frames/NoDataScreen';
import { Card } from '../../components/shared/Card';
import { useQueuedForm } from '../../hooks/shared/useQueuedForm';
import { useRead } from '../../hooks/shared/useRead';
import type { ScreenProps } from '../../navigation/routes';
import * as issuesApi from '../../services/issues';

function NoteForm({ issue }: { issue: Issue }): ReactElement {
  const form = useQueuedForm({
    initialValues: { note: '' },
    schema: newNoteSchema,
    change: ({ note }, origin) => issuesApi.addNote(issue, note, origin),
    savedMessage: 'Note added.',
  });
  return (
    <FormScreen title="New note" form={form} submit={{ label: 'Save note' }}>
      <Card>
        <TextField
          name="note"
          label="Note"
          hint="Only managers read notes."
          countTo={MAX_DESCRIPTION_LENGTH}
          autoFocus
        />
      </Card>
    </FormScreen>
  );
}

export function IssueNoteScreen({ route }: ScreenProps<'IssueNote'>): ReactElement {
  const { data: issue, failure } = useRead(issuesApi.issue(route.params.issueId));
  return issue ? <NoteForm issue={issue} /> : <NoDataScreen title="New note" failure={failure} />;
}
