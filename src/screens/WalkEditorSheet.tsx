import type { ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { LinkButton } from '../components/common/LinkButton';
import { Sheet } from '../components/sheets/Sheet';
import { SnapshotSummary } from '../components/walks/SnapshotSummary';
import { WalkInputs } from '../components/walks/WalkInputs';
import { formatDate } from '../domain/format/dates';
import { takeSnapshot } from '../domain/walks/snapshots';
import { useEditedRow } from '../hooks/forms/useEditedRow';
import { useFormSheet } from '../hooks/forms/useFormSheet';
import { useWalkForm } from '../hooks/forms/useWalkForm';
import { useAppDispatch } from '../hooks/storeHooks';
import { useRouteRecord } from '../hooks/useRouteRecord';
import { useToday } from '../hooks/useToday';
import type { ScreenProps } from '../navigation/routeParams';
import { getProfileStats } from '../store/memoizedFunctions';
import { showSuccess } from '../store/toastSlice';
import { insertWalk, removeWalk, saveWalks } from '../store/walkThunks';

export function WalkEditorSheet({
  route: { params },
}: ScreenProps<'WalkEditor'>): ReactElement {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { route, waypoints, walks } = useRouteRecord(params.routeId);
  const editedWalk = useEditedRow(walks, params.walkId);
  const form = useWalkForm(editedWalk);
  const { guard, saveAndClose, saveAndContinue, writeAndClose } = useFormSheet(
    form,
    fields =>
      editedWalk
        ? saveWalks(route.id, [{ ...editedWalk, ...fields }])
        : insertWalk(route.id, fields),
  );

  function saveAndLogAnother(): void {
    saveAndContinue(() =>
      dispatch(
        showSuccess(`Walk on ${formatDate(form.draft.date, today)} saved`),
      ),
    );
  }

  const secondaryAction = editedWalk ? (
    <LinkButton
      label="Delete walk"
      color="danger"
      onPress={() => writeAndClose(removeWalk(editedWalk))}
    />
  ) : (
    <LinkButton label="Save and log another" onPress={saveAndLogAnother} />
  );

  return (
    <Sheet
      title={editedWalk ? 'Edit walk' : 'Log walk'}
      guard={guard}
      footer={<Button label="Save" onPress={saveAndClose} />}
      secondaryAction={secondaryAction}
    >
      <SnapshotSummary
        routeName={route.name}
        snapshot={editedWalk ?? takeSnapshot(getProfileStats(waypoints))}
        isLogged={editedWalk !== undefined}
      />
      <WalkInputs
        draft={form.draft}
        errors={form.visibleErrors}
        onChange={form.changeDraft}
      />
    </Sheet>
  );
}
