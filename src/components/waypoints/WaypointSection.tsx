import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Waypoint } from '../../domain/entities';
import type { ProfileStats } from '../../domain/routes/profile';
import { useFormatter } from '../../hooks/useFormatter';
import type { WaypointActions } from '../../hooks/useWaypointActions';
import { AppText } from '../common/AppText';
import { GroupedRow } from '../common/GroupedRow';
import { LinkButton } from '../common/LinkButton';
import { SectionHeader } from '../common/SectionHeader';
import { Surface } from '../common/Surface';
import { RaisedRowProvider, RowCell } from './RaisedRow';
import { WaypointRow } from './WaypointRow';

const MAX_ROW_COUNT = 30;

interface WaypointSectionProps {
  waypoints: readonly Waypoint[];
  stats: ProfileStats;
  actions: WaypointActions;
  onAdd(): void;
  onShowAll(): void;
}

export function WaypointSection({
  waypoints,
  stats,
  actions,
  onAdd,
  onShowAll,
}: WaypointSectionProps): ReactElement {
  const { formatCount } = useFormatter();
  return (
    <View>
      <SectionHeader
        title="Waypoints"
        link={{ label: 'Add', onPress: onAdd }}
      />
      {waypoints.length === 0 && (
        <Surface isPadded>
          <AppText variant="secondary">
            Add the start first, then each summit and dip along the way.
          </AppText>
        </Surface>
      )}
      <RaisedRowProvider>
        {waypoints.slice(0, MAX_ROW_COUNT).map((waypoint, index) => (
          <RowCell key={waypoint.id}>
            <WaypointRow
              waypoints={waypoints}
              index={index}
              stats={stats}
              actions={actions}
            />
          </RowCell>
        ))}
      </RaisedRowProvider>
      {waypoints.length > MAX_ROW_COUNT && (
        <GroupedRow isFirst={false} isLast>
          <LinkButton
            label={`Show all ${formatCount(waypoints.length, 'waypoint')}`}
            onPress={onShowAll}
          />
        </GroupedRow>
      )}
    </View>
  );
}
