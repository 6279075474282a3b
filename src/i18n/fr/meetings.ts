import type { meetings as english } from '../en/meetings';

export const meetings: typeof english = { title: 'Réunion' };
