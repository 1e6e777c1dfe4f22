import type { LocalDate } from '../domain/entities';
import { useAppSelector } from './storeHooks';

/** The date when the clock was last read: at launch, on resume, on navigation and on saving a walk. */
export function useToday(): LocalDate {
  return useAppSelector(state => state.session.today);
}
