import { useEffect, useRef } from 'react';

/** `value`, or its last defined value. A screen keeps its content while it closes after a deletion. */
export function useLastDefined<Value>(
  value: Value | undefined,
): Value | undefined {
  const lastValueRef = useRef(value);
  useEffect(() => {
    lastValueRef.current = value ?? lastValueRef.current;
  });
  return value ?? lastValueRef.current;
}
