import { useState, type ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { LinkButton } from '../components/common/LinkButton';
import { StartOffsetNotice } from '../components/routes/StartOffsetNotice';
import { Sheet } from '../components/sheets/Sheet';
import { SnapshotSummary } from '../components/walks/SnapshotSummary';
import { WalkInputs } from '../components/walks/WalkInputs';
import { takeSnapshot } from '../domain/walks/snapshots';
import { useRepeatedSave } from '../hooks/forms/useRepeatedSave';
import { useWalkForm } from '../hooks/forms/useWalkForm';
import { useAppDispatch } from '../hooks/storeHooks';
import { useLastDefined } from '../hooks/useLastDefined';
import { useRouteRecord } from '../hooks/useRouteRecord';
import type { ScreenProps } from '../navigation/routeParams';
import { getProfileStats } from '../store/memoizedFunctions';
import { insertWalk, removeWalk, saveWalk } from '../store/walkThunks';

export function WalkEditorSheet({
  route: { params },
}: ScreenProps<'WalkEditor'>): ReactElement {
  const dispatch = useAppDispatch();
  const { route, waypoints, walks } = useRouteRecord(params.routeId);
  const editedWalk = useLastDefined(
    walks.find(({ id }) => id === params.walkId),
  );
  const form = useWalkForm(editedWalk);
  const [entryCount, setEntryCount] = useState(0);
  const { submission, saveAndClose, saveAndContinue } = useRepeatedSave(
    form,
    fields =>
      dispatch(
        editedWalk
          ? saveWalk(editedWalk, fields)
          : insertWalk(route.id, fields),
      ),
    () => setEntryCount(entryCount + 1),
  );

  const secondaryAction = editedWalk ? (
    <LinkButton
      label="Delete walk"
      color="danger"
      onPress={() =>
        submission.saveAndClose(() => dispatch(removeWalk(editedWalk)))
      }
    />
  ) : (
    <LinkButton label="Save and log another" onPress={saveAndContinue} />
  );

  return (
    <Sheet
      title={editedWalk ? 'Edit walk' : 'Log walk'}
      submission={submission}
      entryCount={entryCount}
      footer={<Button label="Save" onPress={saveAndClose} />}
      secondaryAction={secondaryAction}
    >
      <SnapshotSummary
        routeName={route.name}
        snapshot={editedWalk ?? takeSnapshot(getProfileStats(waypoints))}
        isLogged={editedWalk !== undefined}
      />
      {!editedWalk && <StartOffsetNotice waypoints={waypoints} />}
      <WalkInputs
        draft={form.draft}
        errors={
          submission.rejectionCount > 0 ? form.errors : form.immediateErrors
        }
        onChange={form.changeDraft}
      />
    </Sheet>
  );
}
