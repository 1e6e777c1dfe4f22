import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Walk } from '../../domain/entities';
import {
  isMarkedFastest,
  type WalkHistory,
} from '../../domain/walks/walkHistory';
import { useFormatter } from '../../hooks/useFormatter';
import { getGroupPosition } from '../common/GroupedRow';
import { SectionHeader } from '../common/SectionHeader';
import { WalkRow } from './WalkRow';

const MAX_ROW_COUNT = 3;

interface RecentWalksProps {
  walks: readonly Walk[];
  history: WalkHistory;
  onOpenWalk(walk: Walk): void;
  onSeeAll(): void;
}

export function RecentWalks({
  walks,
  history,
  onOpenWalk,
  onSeeAll,
}: RecentWalksProps): ReactElement {
  const { formatCount } = useFormatter();
  const recentWalks = walks.slice(0, MAX_ROW_COUNT);
  return (
    <View>
      <SectionHeader
        title="Recent walks"
        link={
          walks.length > MAX_ROW_COUNT
            ? {
                label: `All ${formatCount(walks.length, 'walk')}`,
                onPress: onSeeAll,
              }
            : undefined
        }
      />
      {recentWalks.map((walk, index) => (
        <WalkRow
          key={walk.id}
          walk={walk}
          isFastest={isMarkedFastest(walk, history)}
          onPress={onOpenWalk}
          {...getGroupPosition(index, recentWalks.length)}
        />
      ))}
    </View>
  );
}
