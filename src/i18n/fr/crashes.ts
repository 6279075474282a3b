import type { crashes as english } from '../en/crashes';

export const crashes: typeof english = { title: 'Une erreur est survenue' };
