import type { Formatter } from '../domain/format/formatter';
import { useServices } from '../services/ServicesContext';
import { getFormatter } from '../store/memoizedFunctions';
import { useAppSelector } from './storeHooks';

export function useFormatter(): Formatter {
  const { locale } = useServices();
  return useAppSelector(state => getFormatter(state.settings.units, locale));
}
