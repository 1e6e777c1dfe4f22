import type { ReactElement } from 'react';
import { formatShare, type Figure } from '../../domain/format/formatter';
import type { RankedRoute } from '../../domain/walks/totals';
import { AppText } from '../common/AppText';
import { getGroupPosition } from '../common/GroupedRow';
import { Surface } from '../common/Surface';
import { VirtualList } from '../common/VirtualList';
import { RankingRow } from './RankingRow';

interface RouteRankingProps {
  entries: readonly RankedRoute[];
  total: number;
  /** The rest of the screen, which scrolls with the ranking. */
  header: ReactElement;
  emptyMessage?: string;
  formatValue(value: number): Figure;
  onOpenRoute(routeId: string): void;
}

export function RouteRanking({
  entries,
  total,
  header,
  emptyMessage,
  formatValue,
  onOpenRoute,
}: RouteRankingProps): ReactElement {
  return (
    <VirtualList
      data={entries}
      keyExtractor={({ route }) => route.id}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Surface isPadded>
          <AppText variant="secondary">{emptyMessage}</AppText>
        </Surface>
      }
      renderItem={({ item: { route, value }, index }) => (
        <RankingRow
          name={route.name}
          figure={formatValue(value)}
          fraction={value / entries[0].value}
          share={formatShare(value, total)}
          onPress={() => onOpenRoute(route.id)}
          {...getGroupPosition(index, entries.length)}
        />
      )}
    />
  );
}
