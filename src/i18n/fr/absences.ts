import type { absences as english } from '../en/absences';

export const absences: typeof english = {
  title: 'Mes indisponibilités',
  add: 'Ajouter une absence',
  change: 'Modifier une absence',
  changeOne: 'Modifier\u00a0: {{when}}',
  removeOne: 'Retirer\u00a0: {{when}}',
  removed: 'Absence retirée',
  undo: 'Annuler',
  gone: 'Cette absence n’existe plus.',
  none: 'Aucune absence à venir.',
  noneHint: 'Ajoutez les heures ou les jours où vous avez un engagement hors de ce projet.',
  privacy:
    'Les autres voient seulement que vous êtes indisponible, et les créneaux proposés en tiennent compte.',
  days_one: 'Toute la journée',
  days_other: '{{count}} jours',
  fromUntil: 'De {{start}} le premier jour à {{end}} le dernier',
  missed_one: 'Chevauche {{count}} de vos réunions',
  missed_other: 'Chevauche {{count}} de vos réunions',
  more_one: 'et {{count}} autre',
  more_other: 'et {{count}} autres',
  form: {
    extent: 'Jours entiers ou heures',
    days: 'Jours entiers',
    hours: 'Heures',
    from: 'Du',
    until: 'Au',
    past: 'Ce moment est déjà passé.',
  },
};
