import { selectWalkCount } from '../store/selectors';
import { useAppSelector } from './storeHooks';
import { useFormatter } from './useFormatter';

/** "4 routes and 24 walks". */
export function useDataSummary(): string {
  const { formatCount } = useFormatter();
  const routeCount = useAppSelector(state => state.records.length);
  const walkCount = useAppSelector(selectWalkCount);
  return `${formatCount(routeCount, 'route')} and ${formatCount(walkCount, 'walk')}`;
}
