import type { ReactElement } from 'react';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { LinkButton } from '../components/common/LinkButton';
import { Sheet } from '../components/sheets/Sheet';
import { useAppDispatch } from '../hooks/storeHooks';
import { useExclusiveTask } from '../hooks/useExclusiveTask';
import { useFormatter } from '../hooks/useFormatter';
import { useRouteRecord } from '../hooks/useRouteRecord';
import type { ScreenProps } from '../navigation/routeParams';
import { removeRoute } from '../store/routeThunks';
import { showSuccess } from '../store/toastSlice';

export function DeleteRouteSheet({
  navigation,
  route: { params },
}: ScreenProps<'DeleteRoute'>): ReactElement {
  const dispatch = useAppDispatch();
  const { formatCount } = useFormatter();
  const { route, waypoints, walks } = useRouteRecord(params.routeId);
  const { runTask } = useExclusiveTask();
  const totalsWarning = walks.length > 0 ? ' Your totals will go down.' : '';

  async function confirmRemoval(): Promise<void> {
    if (await dispatch(removeRoute(route.id))) {
      dispatch(showSuccess('Route deleted'));
      navigation.popToTop();
    }
  }

  return (
    <Sheet
      title="Delete this route?"
      footer={
        <>
          <Button
            label="Delete route"
            variant="danger"
            onPress={() => runTask(confirmRemoval)}
          />
          <LinkButton label="Keep route" onPress={() => navigation.goBack()} />
        </>
      }
    >
      <AppText color="onSurfaceMuted">
        {`This removes “${route.name}” with its ${formatCount(waypoints.length, 'waypoint')} and ${formatCount(walks.length, 'walk')}.${totalsWarning} It can't be undone.`}
      </AppText>
    </Sheet>
  );
}
