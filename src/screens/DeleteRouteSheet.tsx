import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Sheet } from '../components/sheets/Sheet';
import { useSubmission } from '../hooks/forms/useSubmission';
import { useAppDispatch } from '../hooks/storeHooks';
import { useFormatter } from '../hooks/useFormatter';
import { useRouteRecord } from '../hooks/useRouteRecord';
import type { ScreenProps } from '../navigation/routeParams';
import { removeRoute } from '../store/routeThunks';
import { LAYOUT } from '../styles/layout';

export function DeleteRouteSheet({
  route: { params },
}: ScreenProps<'DeleteRoute'>): ReactElement {
  const dispatch = useAppDispatch();
  const { formatCount } = useFormatter();
  const { route, waypoints, walks } = useRouteRecord(params.routeId);
  const { guard, saveAndClose } = useSubmission();
  const totalsWarning = walks.length > 0 ? ' Your totals will go down.' : '';

  return (
    <Sheet
      title="Delete this route?"
      footer={
        <View style={LAYOUT.stack}>
          <Button
            label="Delete route"
            variant="danger"
            onPress={() =>
              saveAndClose(
                () => dispatch(removeRoute(route.id)),
                StackActions.popToTop,
              )
            }
          />
          {/* Lowest, because the menu's "Delete route" was there. */}
          <Button
            label="Keep route"
            variant="secondary"
            onPress={() => guard.leaveSheet()}
          />
        </View>
      }
    >
      <AppText color="onSurfaceMuted">
        {`This removes “${route.name}” with its ${formatCount(waypoints.length, 'waypoint')} and ${formatCount(walks.length, 'walk')}.${totalsWarning}`}
      </AppText>
    </Sheet>
  );
}
