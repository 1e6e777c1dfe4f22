import type { ReactElement } from 'react';
import { RouteFormSheet } from '../components/routes/RouteFormSheet';
import { useAppDispatch } from '../hooks/storeHooks';
import { replaceWithRoute } from '../navigation/navigationActions';
import { insertRoute } from '../store/routeThunks';

export function NewRouteSheet(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <RouteFormSheet
      title="New route"
      initialDraft={{ name: '', notes: '' }}
      visibleFields={['name', 'notes']}
      onSave={fields => dispatch(insertRoute(fields))}
      getCloseAction={replaceWithRoute}
    />
  );
}
