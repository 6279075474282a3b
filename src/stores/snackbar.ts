import { create } from 'zustand';

export interface Snack {
  id: number;
  text: string;
  action?: { label: string; onPress: () => void };
}

export const useSnackbar = create<{ snack: Snack | null }>(() => ({ snack: null }));

/** Shows a short message at the foot of the screen, in place of any earlier one. */
export function say(text: string, action?: Snack['action']): void {
  useSnackbar.setState(({ snack }) => ({ snack: { id: (snack?.id ?? 0) + 1, text, action } }));
}
