import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../components/common/Button';
import { LinkButton } from '../components/common/LinkButton';
import { Notice } from '../components/common/Notice';
import { StartOffsetNotice } from '../components/routes/StartOffsetNotice';
import { Sheet } from '../components/sheets/Sheet';
import { SnapshotSummary } from '../components/walks/SnapshotSummary';
import { WalkInputs } from '../components/walks/WalkInputs';
import { useRepeatedSave } from '../hooks/forms/useRepeatedSave';
import { useWalkForm } from '../hooks/forms/useWalkForm';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useLastDefined } from '../hooks/useLastDefined';
import { useRouteRecord } from '../hooks/useRouteRecord';
import type { ScreenProps } from '../navigation/routeParams';
import { getProfileStats } from '../store/memoizedFunctions';
import { insertWalk, removeWalk, saveWalk } from '../store/walkThunks';

export function WalkEditorSheet({
  navigation,
  route: { params },
}: ScreenProps<'WalkEditor'>): ReactElement {
  const { routeId, walkId, targetRouteId = routeId } = params;
  const dispatch = useAppDispatch();
  const { route, walks } = useRouteRecord(routeId);
  const target = useRouteRecord(targetRouteId);
  const hasOtherRoutes = useAppSelector(state => state.records.length > 1);
  const editedWalk = useLastDefined(walks.find(({ id }) => id === walkId));
  const isMoving = targetRouteId !== routeId;
  const form = useWalkForm(editedWalk);
  const [entryCount, setEntryCount] = useState(0);
  const { submission, saveAndClose, saveAndContinue } = useRepeatedSave(
    { ...form, isChanged: form.isChanged || isMoving },
    fields =>
      dispatch(
        editedWalk
          ? saveWalk(editedWalk, fields, targetRouteId)
          : insertWalk(routeId, fields),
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
      footer={
        <Button
          label={isMoving ? 'Save and move' : 'Save'}
          onPress={saveAndClose}
        />
      }
      secondaryAction={secondaryAction}
    >
      <View>
        <SnapshotSummary
          record={target}
          stats={getProfileStats(target.waypoints)}
          loggedSnapshot={isMoving ? undefined : editedWalk}
        />
        {editedWalk && hasOtherRoutes && (
          <LinkButton
            label="Move to another route"
            onPress={() =>
              navigation.navigate('ChooseRoute', {
                movedWalk: { routeId, walkId: editedWalk.id },
              })
            }
          />
        )}
      </View>
      {isMoving && (
        <Notice
          message={`Saving moves this walk from ${route.name} to ${target.route.name}, and gives it that route's current length, ascent and descent.`}
        />
      )}
      {(!editedWalk || isMoving) && (
        <StartOffsetNotice waypoints={target.waypoints} />
      )}
      <WalkInputs
        draft={form.draft}
        errors={
          submission.rejectionCount > 0 ? form.errors : form.immediateErrors
        }
        lastDurationS={editedWalk ? undefined : walks[0]?.durationS}
        onChange={form.changeDraft}
      />
    </Sheet>
  );
}
