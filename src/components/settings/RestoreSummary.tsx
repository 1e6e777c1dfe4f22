import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DataSet } from '../../domain/entities';
import type { RestorePlan } from '../../domain/export/restorePlan';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../common/AppText';
import { GroupedRow } from '../common/GroupedRow';
import { CheckIcon, FileBracesIcon, PlusIcon } from '../common/icons';
import { Notice } from '../common/Notice';
import { RowContent } from '../common/RowContent';

interface RestoreSummaryProps extends RestorePlan {
  fileName: string;
  rowCounts: Record<keyof DataSet, number>;
  hasAdditions: boolean;
  appliesSettings: boolean;
}

export function RestoreSummary({
  fileName,
  rowCounts,
  additions,
  differingRoutes,
  hasAdditions,
  appliesSettings,
}: RestoreSummaryProps): ReactElement {
  const { formatCount } = useFormatter();
  const describeCounts = (
    routeCount: number,
    waypointCount: number,
    walkCount: number,
  ): string =>
    `${formatCount(routeCount, 'route')}, ${formatCount(waypointCount, 'waypoint')} and ${formatCount(walkCount, 'walk')}`;
  const added = describeCounts(
    additions.routes.length,
    additions.waypoints.length,
    additions.walks.length,
  );
  const differingNames = differingRoutes
    .map(route => `“${route.name}”`)
    .join(', ');
  const differingIntroduction =
    differingRoutes.length === 1
      ? 'This route is different in the file and stays as it is'
      : 'These routes are different in the file and stay as they are';

  return (
    <>
      <View>
        <GroupedRow isFirst isLast={false}>
          <RowContent
            icon={FileBracesIcon}
            title={fileName}
            subtitle={`Holds ${describeCounts(rowCounts.routes, rowCounts.waypoints, rowCounts.walks)}`}
          />
        </GroupedRow>
        <GroupedRow isFirst={false} isLast>
          {hasAdditions ? (
            <RowContent
              icon={PlusIcon}
              color="ascent"
              title="Will be added"
              subtitle={
                appliesSettings ? `${added}, with your settings` : added
              }
            />
          ) : (
            <RowContent
              icon={CheckIcon}
              color="ascent"
              title="Nothing to add"
              subtitle="Every route and walk in this file is already on this phone"
            />
          )}
        </GroupedRow>
      </View>
      {differingRoutes.length > 0 && (
        <Notice
          message={`${differingIntroduction} on this phone: ${differingNames}`}
        />
      )}
      {hasAdditions && (
        <AppText variant="secondary">
          No route or walk on this phone is changed or removed.
        </AppText>
      )}
    </>
  );
}
