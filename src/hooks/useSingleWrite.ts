import { useRef } from 'react';

/**
 * Returns a function that runs `write` and returns its result. After one `write` has returned
 * true, later calls run nothing and return false, so a double tap on Save writes once.
 */
export function useSingleWrite(): (write: () => boolean) => boolean {
  const hasWrittenRef = useRef(false);
  return (write) => {
    if (hasWrittenRef.current) return false;
    hasWrittenRef.current = write();
    return hasWrittenRef.current;
  };
}
