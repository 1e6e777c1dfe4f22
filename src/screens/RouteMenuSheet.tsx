import type { ReactElement } from 'react';
import { ActionList, type ListAction } from '../components/common/ActionList';
import {
  ArrowLeftRightIcon,
  CopyIcon,
  NotebookPenIcon,
  PencilIcon,
  RepeatIcon,
  TrashIcon,
} from '../components/common/icons';
import { Sheet } from '../components/sheets/Sheet';
import {
  findTransformError,
  type RouteTransform,
} from '../domain/routes/routeTransforms';
import { useAppDispatch } from '../hooks/storeHooks';
import { useExclusiveTask } from '../hooks/useExclusiveTask';
import { useFormatter } from '../hooks/useFormatter';
import { useRouteRecord } from '../hooks/useRouteRecord';
import type { ScreenProps } from '../navigation/routeParams';
import { insertDerivedRoute } from '../store/routeThunks';
import { showSuccess } from '../store/toastSlice';

const TRANSFORMS: readonly (Pick<ListAction, 'icon' | 'title' | 'subtitle'> & {
  transform: RouteTransform;
})[] = [
  {
    transform: 'duplicate',
    icon: CopyIcon,
    title: 'Duplicate',
    subtitle: 'A copy without the walks',
  },
  {
    transform: 'reverse',
    icon: ArrowLeftRightIcon,
    title: 'Reverse',
    subtitle: 'A new route from finish to start',
  },
  {
    transform: 'thereAndBack',
    icon: RepeatIcon,
    title: 'There and back',
    subtitle: 'A new route with the way back',
  },
];

export function RouteMenuSheet({
  navigation,
  route: { params },
}: ScreenProps<'RouteMenu'>): ReactElement {
  const { routeId } = params;
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const record = useRouteRecord(routeId);
  const { runTask } = useExclusiveTask();

  async function applyTransform(transform: RouteTransform): Promise<void> {
    const newRouteId = await dispatch(insertDerivedRoute(record, transform));
    if (newRouteId === null) {
      return;
    }
    dispatch(showSuccess('New route created'));
    if (navigation.isFocused()) {
      navigation.replace('RouteDetail', { routeId: newRouteId });
    }
  }

  const transformActions = TRANSFORMS.map(
    ({ transform, ...content }): ListAction => {
      const validationError = findTransformError(
        record.waypoints,
        transform,
        formatter,
      );
      return {
        ...content,
        subtitle: validationError ?? content.subtitle,
        isDisabled: validationError !== undefined,
        onPress: () => runTask(() => applyTransform(transform)),
      };
    },
  );

  return (
    <Sheet title={record.route.name}>
      <ActionList
        actions={[
          {
            icon: PencilIcon,
            title: 'Rename',
            onPress: () =>
              navigation.replace('EditRoute', { routeId, field: 'name' }),
          },
          {
            icon: NotebookPenIcon,
            title: 'Edit notes',
            onPress: () =>
              navigation.replace('EditRoute', { routeId, field: 'notes' }),
          },
        ]}
      />
      <ActionList actions={transformActions} />
      <ActionList
        actions={[
          {
            icon: TrashIcon,
            title: 'Delete route',
            color: 'danger',
            onPress: () => navigation.replace('DeleteRoute', { routeId }),
          },
        ]}
      />
    </Sheet>
  );
}
