import { useRef, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import { Button } from '../components/common/Button';
import { LinkButton } from '../components/common/LinkButton';
import { Sheet } from '../components/sheets/Sheet';
import { DraftProfilePreview } from '../components/waypoints/DraftProfilePreview';
import { WaypointInputs } from '../components/waypoints/WaypointInputs';
import type { WaypointEdit } from '../domain/routes/waypointForm';
import { announceMessage } from '../hooks/announcements';
import { useRepeatedSave } from '../hooks/forms/useRepeatedSave';
import { useWaypointForm } from '../hooks/forms/useWaypointForm';
import { useAppDispatch } from '../hooks/storeHooks';
import { useLastDefined } from '../hooks/useLastDefined';
import { useReviewOffer } from '../hooks/useReviewOffer';
import { useRouteRecord } from '../hooks/useRouteRecord';
import { useScreenLayout } from '../hooks/useScreenLayout';
import type { ScreenProps } from '../navigation/routeParams';
import {
  insertWaypoint,
  removeWaypoint,
  saveWaypoint,
} from '../store/waypointThunks';
import { LAYOUT } from '../styles/layout';

export function WaypointEditorSheet({
  route: { params },
}: ScreenProps<'WaypointEditor'>): ReactElement {
  const dispatch = useAppDispatch();
  const record = useRouteRecord(params.routeId);
  const { waypoints } = record;
  const editedWaypoint = useLastDefined(
    waypoints.find(({ id }) => id === params.waypointId),
  );
  const form = useWaypointForm(waypoints, editedWaypoint);
  const { isStacked } = useScreenLayout();
  const distanceRef = useRef<TextInput>(null);
  useReviewOffer(record);

  async function saveEdit({
    fields,
    movesLater,
  }: WaypointEdit): Promise<boolean> {
    const isCommitted = await dispatch(
      editedWaypoint
        ? saveWaypoint(editedWaypoint, fields, movesLater)
        : insertWaypoint(params.routeId, fields),
    );
    if (isCommitted) {
      announceMessage('Waypoint saved');
    }
    return isCommitted;
  }

  const { submission, saveAndClose, saveAndContinue } = useRepeatedSave(
    form,
    saveEdit,
    () => distanceRef.current?.focus(),
  );

  function getActions(): {
    footer: ReactElement;
    secondaryAction?: ReactElement;
  } {
    if (editedWaypoint) {
      return {
        footer: <Button label="Save" onPress={saveAndClose} />,
        secondaryAction: (
          <LinkButton
            label="Delete waypoint"
            color="danger"
            onPress={() =>
              submission.saveAndClose(() =>
                dispatch(removeWaypoint(editedWaypoint)),
              )
            }
          />
        ),
      };
    }
    const buttonStyle = isStacked ? undefined : LAYOUT.grow;
    const saveButton = (
      <Button
        label="Save"
        variant="secondary"
        onPress={saveAndClose}
        style={buttonStyle}
      />
    );
    const nextButton = (
      <Button
        label="Save and add next"
        isRepeatable
        onPress={saveAndContinue}
        style={[buttonStyle, LAYOUT.shrink]}
      />
    );
    return isStacked
      ? { footer: nextButton, secondaryAction: saveButton }
      : {
          footer: (
            <View style={LAYOUT.row}>
              {saveButton}
              {nextButton}
            </View>
          ),
        };
  }

  return (
    <Sheet
      title={editedWaypoint ? 'Edit waypoint' : 'Add waypoint'}
      submission={submission}
      {...getActions()}
    >
      <DraftProfilePreview
        otherWaypoints={form.otherWaypoints}
        distanceM={form.distance.result.value}
        heightM={form.height.result.value}
        showsTotal={form.isFromPrevious}
      />
      <WaypointInputs
        form={form}
        errors={(submission.rejectionCount > 0 && form.result.error) || {}}
        distanceRef={distanceRef}
        focusedField={waypoints.length === 0 ? 'height' : 'distance'}
        onSubmit={editedWaypoint ? saveAndClose : saveAndContinue}
      />
    </Sheet>
  );
}
