import type { ReactElement } from 'react';
import { RouteFormSheet } from '../components/routes/RouteFormSheet';
import { useAppDispatch } from '../hooks/storeHooks';
import { useRouteRecord } from '../hooks/useRouteRecord';
import type { ScreenProps } from '../navigation/routeParams';
import { saveRoute } from '../store/routeThunks';

export function EditRouteSheet({
  route: { params },
}: ScreenProps<'EditRoute'>): ReactElement {
  const dispatch = useAppDispatch();
  const { route } = useRouteRecord(params.routeId);
  return (
    <RouteFormSheet
      title={params.field === 'name' ? 'Rename route' : 'Edit notes'}
      initialDraft={{ name: route.name, notes: route.notes ?? '' }}
      visibleFields={[params.field]}
      onSave={async fields =>
        (await dispatch(
          saveRoute(route.id, { [params.field]: fields[params.field] }),
        )) && route.id
      }
    />
  );
}
