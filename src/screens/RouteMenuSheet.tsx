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
import { findToolRefusal, type RouteTool } from '../domain/routes/routeTools';
import { useAppDispatch } from '../hooks/storeHooks';
import { useExclusiveTask } from '../hooks/useExclusiveTask';
import { useFormatter } from '../hooks/useFormatter';
import { useRouteRecord } from '../hooks/useRouteRecord';
import type { ScreenProps } from '../navigation/routeParams';
import { insertDerivedRoute } from '../store/routeThunks';
import { showSuccess } from '../store/toastSlice';

const TOOLS: readonly (Pick<ListAction, 'glyph' | 'title' | 'subtitle'> & {
  tool: RouteTool;
})[] = [
  {
    tool: 'duplicate',
    glyph: CopyIcon,
    title: 'Duplicate',
    subtitle: 'A copy without the walks',
  },
  {
    tool: 'reverse',
    glyph: ArrowLeftRightIcon,
    title: 'Reverse',
    subtitle: 'A new route from finish to start',
  },
  {
    tool: 'thereAndBack',
    glyph: RepeatIcon,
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

  async function applyTool(tool: RouteTool): Promise<void> {
    const newRouteId = await dispatch(insertDerivedRoute(record, tool));
    if (newRouteId === null) {
      return;
    }
    dispatch(showSuccess('New route created'));
    if (navigation.isFocused()) {
      navigation.replace('RouteDetail', { routeId: newRouteId });
    }
  }

  const toolActions = TOOLS.map(({ tool, ...content }): ListAction => {
    const refusal = findToolRefusal(record.waypoints, tool, formatter);
    return {
      ...content,
      subtitle: refusal ?? content.subtitle,
      isDisabled: refusal !== undefined,
      onPress: () => runTask(() => applyTool(tool)),
    };
  });

  return (
    <Sheet title={record.route.name}>
      <ActionList
        actions={[
          {
            glyph: PencilIcon,
            title: 'Rename',
            onPress: () =>
              navigation.replace('EditRoute', { routeId, field: 'name' }),
          },
          {
            glyph: NotebookPenIcon,
            title: 'Edit notes',
            onPress: () =>
              navigation.replace('EditRoute', { routeId, field: 'notes' }),
          },
        ]}
      />
      <ActionList actions={toolActions} />
      <ActionList
        actions={[
          {
            glyph: TrashIcon,
            title: 'Delete route',
            color: 'danger',
            onPress: () => navigation.replace('DeleteRoute', { routeId }),
          },
        ]}
      />
    </Sheet>
  );
}
