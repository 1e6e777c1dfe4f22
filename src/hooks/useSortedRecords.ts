import type { RouteRecord } from '../domain/routeRecord';
import type { RouteSort } from '../domain/settings';
import { useServices } from '../services/ServicesContext';
import { selectSortedRecords } from '../store/selectors';
import { useAppSelector } from './storeHooks';

export function useSortedRecords(routeSort: RouteSort): readonly RouteRecord[] {
  const { locale } = useServices();
  return useAppSelector(state =>
    selectSortedRecords(state, routeSort, locale.languageTag),
  );
}
