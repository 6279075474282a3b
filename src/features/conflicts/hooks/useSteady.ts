import { useMemo } from 'react';

/** Keeps plain data's identity while its content is unchanged, so that work on it can be memoised. */
export function useSteady<T extends object | null>(value: T): T {
  const content = JSON.stringify(value);
  return useMemo(() => JSON.parse(content) as T, [content]);
}
