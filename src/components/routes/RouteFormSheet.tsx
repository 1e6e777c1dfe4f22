import type { NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import type { RouteFields } from '../../domain/entities';
import {
  parseRouteDraft,
  type RouteDraft,
} from '../../domain/routes/routeForm';
import { useSubmission } from '../../hooks/forms/useSubmission';
import { Button } from '../common/Button';
import { TextField } from '../forms/TextField';
import { Sheet } from '../sheets/Sheet';

interface RouteFormSheetProps {
  title: string;
  initialDraft: RouteDraft;
  /** The first one has the focus. */
  visibleFields: readonly (keyof RouteDraft)[];
  /** Resolves with the route's id, or with `false` when the write fails. */
  onSave(fields: RouteFields): Promise<string | false>;
  getCloseAction?(routeId: string): NavigationAction;
}

export function RouteFormSheet({
  title,
  initialDraft,
  visibleFields,
  onSave,
  getCloseAction,
}: RouteFormSheetProps): ReactElement {
  const [draft, setDraft] = useState(initialDraft);
  const submission = useSubmission(!shallowEqual(draft, initialDraft));
  const result = parseRouteDraft(draft);
  const errors = submission.rejectionCount > 0 ? result.error : undefined;

  function submitForm(): void {
    submission.saveAndClose(() => {
      const fields = submission.acceptResult(result);
      return fields && onSave(fields);
    }, getCloseAction);
  }

  return (
    <Sheet
      title={title}
      submission={submission}
      footer={<Button label="Save" onPress={submitForm} />}
    >
      {visibleFields.includes('name') && (
        <TextField
          label="Name"
          value={draft.name}
          error={errors?.name}
          autoFocus
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={name => setDraft({ ...draft, name })}
          onSubmitEditing={submitForm}
        />
      )}
      {visibleFields.includes('notes') && (
        <TextField
          label="Notes"
          placeholder="Optional"
          multiline
          numberOfLines={visibleFields.length === 1 ? 7 : undefined}
          value={draft.notes}
          error={errors?.notes}
          autoFocus={visibleFields[0] === 'notes'}
          onChangeText={notes => setDraft({ ...draft, notes })}
        />
      )}
    </Sheet>
  );
}
