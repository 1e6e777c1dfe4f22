import { range } from 'd3-array';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { TableRow } from '../../domain/table/cells';
import {
  createRemark,
  type LineRemark,
  type TableWaypoints,
} from '../../domain/table/tableWaypoints';
import { useFormatter } from '../../hooks/useFormatter';
import { GroupedList } from '../common/GroupedList';
import { GroupedRow } from '../common/GroupedRow';
import { CircleAlertIcon } from '../common/icons';
import { LinkButton } from '../common/LinkButton';
import { RowContent } from '../common/RowContent';
import { SectionHeader } from '../common/SectionHeader';
import { PlainWaypointRow } from '../waypoints/PlainWaypointRow';

interface TableResultListProps {
  header: ReactElement;
  preamble: readonly TableRow[];
  result?: TableWaypoints;
  onEditTable(): void;
}

/** A line's remark, or the index of a waypoint. */
type ResultItem = LineRemark | number;

/** The lines that were left out or changed, and then the waypoints. */
export function TableResultList({
  header,
  preamble,
  result,
  onEditTable,
}: TableResultListProps): ReactElement {
  const formatter = useFormatter();
  const groups = useMemo(() => {
    if (result === undefined) {
      return [];
    }
    const { omittedLines, shortenedNames, waypoints } = result;
    const allGroups: { title: string; items: ResultItem[] }[] = [
      {
        title: `${formatter.formatCount(omittedLines.length, 'line')} left out`,
        items: omittedLines,
      },
      {
        title: `${formatter.formatCount(shortenedNames.length, 'name')} shortened`,
        items: shortenedNames,
      },
      {
        title: 'Above the table',
        items: preamble.map(row =>
          createRemark(row, 'is a title, not a waypoint'),
        ),
      },
      { title: 'Waypoints', items: range(waypoints.length) },
    ];
    return allGroups.filter(({ items }) => items.length > 0);
  }, [result, preamble, formatter]);

  const editLink = { label: 'Edit table', onPress: onEditTable };

  function renderItem(item: ResultItem): ReactElement {
    if (typeof item !== 'number') {
      return (
        <View accessible>
          <RowContent
            icon={CircleAlertIcon}
            title={`Line ${item.lineNumber} ${item.reason}`}
            subtitle={item.text}
          />
        </View>
      );
    }
    return <PlainWaypointRow waypoints={result!.waypoints} index={item} />;
  }

  return (
    <GroupedList
      groups={groups}
      header={
        <>
          {header}
          {groups.length === 0 && <LinkButton {...editLink} />}
        </>
      }
      renderHeading={group => (
        <SectionHeader
          title={group.title}
          link={group === groups[0] ? editLink : undefined}
        />
      )}
      renderItem={(item: ResultItem, position) => (
        <GroupedRow {...position}>{renderItem(item)}</GroupedRow>
      )}
    />
  );
}
