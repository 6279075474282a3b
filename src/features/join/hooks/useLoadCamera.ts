import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Camera } from '../camera';

/** Fetches the scanner, which most visits never need. */
export function useLoadCamera(): UseMutationResult<Camera, Error, void> {
  return useMutation({ mutationFn: async () => (await import('../camera')).loadCamera() });
}
