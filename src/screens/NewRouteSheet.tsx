import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RouteFormSheet } from '../components/routes/RouteFormSheet';
import { useAppDispatch } from '../hooks/storeHooks';
import { insertRoute } from '../store/routeThunks';

export function NewRouteSheet(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <RouteFormSheet
      title="New route"
      initialDraft={{ name: '', notes: '' }}
      visibleFields={['name', 'notes']}
      onSave={async fields => {
        const routeId = await dispatch(insertRoute(fields));
        return routeId === null
          ? null
          : StackActions.replace('RouteDetail', { routeId });
      }}
    />
  );
}
