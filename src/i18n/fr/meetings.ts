import type { meetings as english } from '../en/meetings';

export const meetings: typeof english = {
  title: 'Réunion',
  fields: {
    date: 'Date',
    start: 'Début',
    end: 'Fin',
    nextDay: 'Finit le lendemain',
    notATime: 'Saisissez une heure, par exemple {{example}}.',
    pickTime: 'Choisir une heure : {{label}}',
    hour: 'Heure',
    minutes: 'Minutes',
    chooseDay: 'Choisir un jour',
    today: 'aujourd’hui',
    chosen: 'sélectionné',
    previousYear: 'Année précédente',
    previousMonth: 'Mois précédent',
    nextMonth: 'Mois suivant',
    nextYear: 'Année suivante',
    commission: 'Commission',
    commissions: 'Commissions',
    addCommission: 'Ajouter une commission',
  },
};
