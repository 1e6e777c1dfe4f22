import { useRef, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import { Button } from '../components/common/Button';
import { LinkButton } from '../components/common/LinkButton';
import { Sheet } from '../components/sheets/Sheet';
import { DraftProfilePreview } from '../components/waypoints/DraftProfilePreview';
import { WaypointInputs } from '../components/waypoints/WaypointInputs';
import { createDraftProfile } from '../domain/routes/draftProfile';
import { announceMessage } from '../hooks/announcements';
import { useEditedRow } from '../hooks/forms/useEditedRow';
import { useFormSheet } from '../hooks/forms/useFormSheet';
import { useRouteRecord } from '../hooks/useRouteRecord';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { useWaypointForm } from '../hooks/forms/useWaypointForm';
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
  const { waypoints } = useRouteRecord(params.routeId);
  const editedWaypoint = useEditedRow(waypoints, params.waypointId);
  const form = useWaypointForm(waypoints, editedWaypoint);
  const { guard, saveAndClose, saveAndContinue, writeAndClose } = useFormSheet(
    form,
    fields =>
      editedWaypoint
        ? saveWaypoint({ ...editedWaypoint, ...fields })
        : insertWaypoint(params.routeId, fields),
  );
  const { isStacked } = useScreenLayout();
  const distanceRef = useRef<TextInput>(null);

  function saveAndAddNext(): void {
    saveAndContinue(() => {
      distanceRef.current?.focus();
      announceMessage('Waypoint saved');
    });
  }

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
            onPress={() => writeAndClose(removeWaypoint(editedWaypoint))}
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
        onPress={saveAndAddNext}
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
      guard={guard}
      {...getActions()}
    >
      <DraftProfilePreview
        {...createDraftProfile(form.otherWaypoints, {
          distanceM: form.distance.result.value,
          heightM: form.height.result.value,
        })}
      />
      <WaypointInputs
        form={form}
        distanceRef={distanceRef}
        focusedField={waypoints.length === 0 ? 'height' : 'distance'}
        onSubmit={editedWaypoint ? saveAndClose : saveAndAddNext}
      />
    </Sheet>
  );
}
