import { useState } from 'react';

/** The current row with `id`. After it is deleted, its first value, so that a closing sheet keeps its content. */
export function useEditedRow<Row extends { id: string }>(
  rows: readonly Row[],
  id: string | undefined,
): Row | undefined {
  const row =
    id === undefined ? undefined : rows.find(candidate => candidate.id === id);
  const [initialRow] = useState(row);
  return row ?? initialRow;
}
