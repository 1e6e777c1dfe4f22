import type { LocalDate } from '../domain/entities';
import { toLocalDate } from '../domain/format/dates';
import { clockRead } from './sessionSlice';
import type { AppThunk } from './store';

export function readClock(): AppThunk<LocalDate> {
  return (dispatch, _getState, { services }) =>
    dispatch(clockRead(toLocalDate(services.getCurrentTime()))).payload;
}
