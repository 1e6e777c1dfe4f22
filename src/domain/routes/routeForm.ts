import type { RouteFields } from '../entities';
import { NOTE_RULE, ROUTE_NAME_RULE } from '../limits';
import type { FieldErrors, Result } from '../Result';
import { parseOptionalText } from '../format/text';

export interface RouteDraft {
  name: string;
  notes: string;
}

export function parseRouteDraft(
  draft: RouteDraft,
): Result<RouteFields, FieldErrors<keyof RouteDraft>> {
  const name = parseOptionalText(draft.name, ROUTE_NAME_RULE);
  const notes = parseOptionalText(draft.notes, NOTE_RULE);
  if (!name.value || notes.error !== undefined) {
    return {
      error: {
        name: name.value === null ? 'Enter a name' : name.error,
        notes: notes.error,
      },
    };
  }
  return { value: { name: name.value, notes: notes.value } };
}
