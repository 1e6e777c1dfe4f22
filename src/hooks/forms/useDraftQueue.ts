import { useState } from 'react';

export interface DraftQueue<Draft> {
  draft: Draft;
  /** Another draft waits behind the one shown. */
  hasQueuedDraft: boolean;
  changeDraft(changes: Partial<Draft>): void;
  /** Shows the queued draft, or else `emptyDraft`. Returns a function that puts the current one back in front. */
  advanceDraft(emptyDraft: Draft): () => void;
}

/**
 * A form that is emptied while its write is pending, so that typing can continue at once. If the write
 * fails, its draft returns, and what was typed meanwhile waits behind it.
 */
export function useDraftQueue<Draft>(initialDraft: Draft): DraftQueue<Draft> {
  const [[draft, ...queuedDrafts], setDrafts] = useState<Draft[]>([
    initialDraft,
  ]);
  return {
    draft,
    hasQueuedDraft: queuedDrafts.length > 0,
    changeDraft: changes =>
      setDrafts(([current, ...queued]) => [
        { ...current, ...changes },
        ...queued,
      ]),
    advanceDraft: emptyDraft => {
      setDrafts(queuedDrafts.length > 0 ? queuedDrafts : [emptyDraft]);
      return () =>
        setDrafts(drafts => [
          draft,
          ...drafts.filter(other => other !== emptyDraft),
        ]);
    },
  };
}
