import { formatCount } from '../domain/format/numberFormat';
import {
  DUPLICATE_REASON,
  planUndo,
  type UndoPlan,
} from '../domain/undo/planUndo';
import { commitWrite } from './commitWrite';
import type { AppThunk } from './store';
import { showWarning, toastDismissed } from './toastSlice';
import { undoOffered, undoWithdrawn } from './undoSlice';

/** Reverses the change on offer. If the write fails, it is offered again. */
export function undoChange(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const offer = getState().undo;
    if (offer === null) {
      return;
    }
    dispatch(undoWithdrawn());
    dispatch(toastDismissed());

    let plan: UndoPlan | undefined;
    const isCommitted = await dispatch(
      commitWrite('undoChange', ({ records, formatter }) => {
        const { value, error } = planUndo(
          offer,
          records,
          formatter.distanceUnit,
        );
        plan = value;
        return error === undefined
          ? { value }
          : { error: `Can't undo: ${error}` };
      }),
    );

    if (plan !== undefined && !isCommitted) {
      dispatch(undoOffered(offer));
    } else if (plan !== undefined && plan.omittedCount > 0) {
      const waypoints = formatCount(
        plan.omittedCount,
        'waypoint',
        services.locale,
      );
      dispatch(
        showWarning(`Undone, except for ${waypoints}: ${DUPLICATE_REASON}`),
      );
    }
  };
}
