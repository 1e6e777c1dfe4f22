import { shallowEqual } from 'react-redux';
import type { Walk } from '../domain/entities';
import type { Figure } from '../domain/format/formatter';
import type { ProfileStats } from '../domain/routes/profile';
import { takeSnapshot } from '../domain/walks/snapshots';
import { describeEstimate, type Pace } from '../domain/walks/timeEstimate';
import { selectPace } from '../store/selectors';
import { useAppSelector } from './storeHooks';
import { useFormatter } from './useFormatter';

export function usePace(walks: readonly Walk[]): Pace | null {
  return useAppSelector(state => selectPace(state, walks));
}

/** The estimate for a route that has a profile and no walk. It selects text, so a card renders only when that changes. */
export function useUnwalkedEstimate(
  walks: readonly Walk[],
  stats: ProfileStats,
): Pick<Figure, 'text' | 'spoken'> | null {
  const formatter = useFormatter();
  return useAppSelector(state => {
    const pace =
      stats.hasProfile && walks.length === 0 ? selectPace(state, walks) : null;
    return pace && describeEstimate(takeSnapshot(stats), pace, formatter);
  }, shallowEqual);
}
