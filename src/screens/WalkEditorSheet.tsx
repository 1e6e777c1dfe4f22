import type { ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { LinkButton } from '../components/common/LinkButton';
import { Sheet } from '../components/common/Sheet';
import { SnapshotSummary } from '../components/walks/SnapshotSummary';
import { WalkInputs } from '../components/walks/WalkInputs';
import { formatDate } from '../domain/dates';
import { takeSnapshot } from '../domain/walkHistory';
import { useAppDispatch } from '../hooks/storeHooks';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useEditedRow } from '../hooks/useEditedRow';
import { useExclusiveTask } from '../hooks/useExclusiveTask';
import { useRouteRecord } from '../hooks/useRouteRecord';
import { useToday } from '../hooks/useToday';
import { useWalkForm } from '../hooks/useWalkForm';
import type { ScreenProps } from '../navigation/routeParams';
import { getProfileStats } from '../store/selectors';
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
  const guard = useDiscardGuard(form.isChanged);
  const { runTask } = useExclusiveTask();

  function submitForm(onSaved: () => void): void {
    runTask(async () => {
      const fields = form.validateForm();
      if (
        fields &&
        (await dispatch(
          editedWalk
            ? saveWalks(route.id, [{ ...editedWalk, ...fields }])
            : insertWalk(route.id, fields),
        ))
      ) {
        onSaved();
      }
    });
  }

  function startAnotherWalk(): void {
    dispatch(
      showSuccess(`Walk on ${formatDate(form.draft.date, today)} saved`),
    );
    form.resetForm();
  }

  async function removeAndClose(): Promise<void> {
    if (editedWalk && (await dispatch(removeWalk(editedWalk)))) {
      guard.leaveSheet();
    }
  }

  const secondaryAction = editedWalk ? (
    <LinkButton
      label="Delete walk"
      color="danger"
      onPress={() => runTask(removeAndClose)}
    />
  ) : (
    <LinkButton
      label="Save and log another"
      onPress={() => submitForm(startAnotherWalk)}
    />
  );

  return (
    <Sheet
      title={editedWalk ? 'Edit walk' : 'Log walk'}
      guard={guard}
      footer={
        <Button label="Save" onPress={() => submitForm(guard.leaveSheet)} />
      }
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
