import { useCallback, type ReactElement } from 'react';
import type { Waypoint } from '../../domain/entities';
import { searchWaypoints } from '../../domain/routes/searchWaypoints';
import { useFormatter } from '../../hooks/useFormatter';
import { SearchableList } from '../common/SearchableList';
import { RaisedRowProvider, RowCell } from './RaisedRow';

interface WaypointSearchListProps {
  waypoints: readonly Waypoint[];
  renderRow(index: number, rowIndex: number, rowCount: number): ReactElement;
}

export function WaypointSearchList({
  waypoints,
  renderRow,
}: WaypointSearchListProps): ReactElement {
  const formatter = useFormatter();
  const search = useCallback(
    (query: string) =>
      searchWaypoints(waypoints, query, formatter).map(index => ({
        index,
        id: waypoints[index].id,
      })),
    [waypoints, formatter],
  );
  const { symbol } = formatter.distanceUnit;
  return (
    <RaisedRowProvider>
      <SearchableList
        label={`Name or distance (${symbol})`}
        shortLabel={`Name or ${symbol}`}
        search={search}
        getKey={({ id }) => id}
        CellRendererComponent={RowCell}
        renderRow={({ index }, rowIndex, rowCount) =>
          renderRow(index, rowIndex, rowCount)
        }
      />
    </RaisedRowProvider>
  );
}
