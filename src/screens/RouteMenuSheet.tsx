import type { ReactElement } from 'react';
import { ActionList, type ListAction } from '../components/common/ActionList';
import { ActionTiles } from '../components/common/ActionTiles';
import {
  ArrowLeftRightIcon,
  ClipboardPasteIcon,
  CopyIcon,
  NotebookPenIcon,
  PencilIcon,
  RepeatIcon,
  RulerIcon,
  ShareIcon,
  TrashIcon,
} from '../components/common/icons';
import { Sheet } from '../components/sheets/Sheet';
import {
  findTransformError,
  PROFILE_REQUIRED_MESSAGE,
  type RouteTransform,
} from '../domain/routes/routeTransforms';
import { useSubmission } from '../hooks/forms/useSubmission';
import { useAppDispatch } from '../hooks/storeHooks';
import { useFormatter } from '../hooks/useFormatter';
import { useRouteRecord } from '../hooks/useRouteRecord';
import { replaceWithRoute } from '../navigation/navigationActions';
import type { ScreenProps } from '../navigation/routeParams';
import { shareRouteTable } from '../store/exportThunks';
import { insertDerivedRoute } from '../store/routeThunks';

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
  const { saveAndClose } = useSubmission();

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
        onPress: () =>
          saveAndClose(
            () => dispatch(insertDerivedRoute(record, transform)),
            replaceWithRoute,
          ),
      };
    },
  );

  const profileRequirement = record.waypoints.length < 2 && {
    isDisabled: true,
    subtitle: PROFILE_REQUIRED_MESSAGE,
  };

  return (
    <Sheet title={record.route.name}>
      <ActionTiles
        title="Change this route"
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
          {
            icon: ClipboardPasteIcon,
            title: 'Paste a table',
            onPress: () => navigation.replace('PasteTable', { routeId }),
          },
        ]}
      />
      <ActionTiles
        title="Use it"
        actions={[
          {
            icon: RulerIcon,
            title: 'Measure a section',
            ...profileRequirement,
            onPress: () => navigation.replace('Section', { routeId }),
          },
          // The menu stays open, because iOS cannot present the share sheet from a modal that is closing.
          {
            icon: ShareIcon,
            title: 'Share as a table',
            ...profileRequirement,
            onPress: () => dispatch(shareRouteTable(record)),
          },
        ]}
      />
      <ActionTiles
        title="Make a new route from it"
        actions={transformActions}
      />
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
