import { useState } from 'react';

export interface Selection {
  selectedKeys: ReadonlySet<string>;
  toggleKey(key: string): void;
  /** "Select all", or "Select none" once all are selected. */
  toggleAllLink: { label: string; onPress(): void };
}

/** The ticked rows of a list of checkboxes. */
export function useSelection(
  keys: readonly string[],
  initialKeys: readonly string[] = [],
): Selection {
  const [selectedKeys, setSelectedKeys] = useState<ReadonlySet<string>>(
    () => new Set(initialKeys),
  );
  const areAllSelected = keys.every(key => selectedKeys.has(key));
  return {
    selectedKeys,
    toggleKey: key =>
      setSelectedKeys(current => {
        const next = new Set(current);
        return next.delete(key) ? next : next.add(key);
      }),
    toggleAllLink: {
      label: areAllSelected ? 'Select none' : 'Select all',
      onPress: () => setSelectedKeys(new Set(areAllSelected ? [] : keys)),
    },
  };
}
