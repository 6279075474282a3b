import type { crashes as english } from '../en/crashes';

export const crashes: typeof english = {
  title: 'Une erreur est survenue',
  hint: 'Vos réunions et vos sondages enregistrés sont intacts.',
};
