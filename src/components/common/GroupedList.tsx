import { range } from 'd3-array';
import { useMemo, type ReactElement } from 'react';
import { getGroupPosition, type GroupPosition } from './GroupedRow';
import { VirtualList } from './VirtualList';

export interface ListGroup<Item> {
  items: readonly Item[];
}

/** A heading if `itemIndex` is negative. */
interface ListRow<Group> {
  group: Group;
  groupIndex: number;
  itemIndex: number;
}

interface GroupedListProps<Item, Group> {
  groups: readonly (Group & ListGroup<Item>)[];
  header?: ReactElement;
  /** The list opens at this group's heading. */
  initialGroup?: Group;
  renderHeading(group: Group): ReactElement;
  renderItem(item: Item, position: GroupPosition): ReactElement;
}

function listRows<Group extends ListGroup<unknown>>(
  groups: readonly Group[],
): ListRow<Group>[] {
  return groups.flatMap((group, groupIndex) =>
    range(-1, group.items.length).map(itemIndex => ({
      group,
      groupIndex,
      itemIndex,
    })),
  );
}

/** A virtualised list in which each group is a heading above one card of rows. */
export function GroupedList<Item, Group>({
  groups,
  header,
  initialGroup,
  renderHeading,
  renderItem,
}: GroupedListProps<Item, Group>): ReactElement {
  const rows = useMemo(() => listRows(groups), [groups]);
  return (
    <VirtualList
      data={rows}
      initialScrollIndex={
        initialGroup && rows.findIndex(row => row.group === initialGroup)
      }
      keyExtractor={({ groupIndex, itemIndex }) => `${groupIndex}:${itemIndex}`}
      getItemType={({ itemIndex }) => (itemIndex < 0 ? 'heading' : 'item')}
      ListHeaderComponent={header}
      renderItem={({ item: { group, itemIndex } }) =>
        itemIndex < 0
          ? renderHeading(group)
          : renderItem(
              group.items[itemIndex],
              getGroupPosition(itemIndex, group.items.length),
            )
      }
    />
  );
}
