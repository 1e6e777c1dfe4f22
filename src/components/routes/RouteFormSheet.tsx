import type { NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { RouteFields } from '../../domain/entities';
import {
  parseRouteDraft,
  type RouteDraft,
} from '../../domain/routes/routeForm';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { useErrorVisibility } from '../../hooks/forms/useErrorVisibility';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { Button } from '../common/Button';
import { Sheet } from '../sheets/Sheet';
import { TextField } from '../forms/TextField';

interface RouteFormSheetProps {
  title: string;
  initialDraft: RouteDraft;
  /** The first one has the focus. */
  visibleFields: readonly (keyof RouteDraft)[];
  /** Resolves with the action that leaves the sheet, or with `null` when the write failed. */
  onSave(fields: RouteFields): Promise<NavigationAction | null>;
}

export function RouteFormSheet({
  title,
  initialDraft,
  visibleFields,
  onSave,
}: RouteFormSheetProps): ReactElement {
  const [draft, setDraft] = useState(initialDraft);
  const { areErrorsVisible, acceptResult } = useErrorVisibility();
  const guard = useDiscardGuard(
    draft.name !== initialDraft.name || draft.notes !== initialDraft.notes,
  );
  const { runTask } = useExclusiveTask();
  const result = parseRouteDraft(draft);
  const errors = areErrorsVisible ? result.error : undefined;

  async function submitForm(): Promise<void> {
    const fields = acceptResult(result);
    const leaveAction = fields && (await onSave(fields));
    if (leaveAction) {
      guard.leaveSheet(leaveAction);
    }
  }

  return (
    <Sheet
      title={title}
      guard={guard}
      footer={<Button label="Save" onPress={() => runTask(submitForm)} />}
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
          onSubmitEditing={() => runTask(submitForm)}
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
