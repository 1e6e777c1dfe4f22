import { useDeferredValue, type ReactNode } from 'react';

/**
 * Mounts `children` in a background render, so that a screen opens without waiting for them.
 * It must be the last child of its scroll view: anything after it would move when they mount.
 */
export function DeferredContent({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
