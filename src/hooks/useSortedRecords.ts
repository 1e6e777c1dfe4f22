import type { RouteRecord } from '../domain/routeRecord';
import { useServices } from '../services/ServicesContext';
import { selectSortedRecords } from '../store/selectors';
import { useAppSelector } from './storeHooks';

export function useSortedRecords(): readonly RouteRecord[] {
  const { locale } = useServices();
  return useAppSelector(state =>
    selectSortedRecords(state, locale.languageTag),
  );
}
