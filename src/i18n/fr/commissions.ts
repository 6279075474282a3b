import type { commissions as english } from '../en/commissions';

export const commissions: typeof english = {
  new: 'Nouvelle commission',
  edit: 'Modifier la commission',
  grid: 'Membres et sièges',
  gridHint: 'Ajoutez des personnes et cochez qui siège où',
  empty: 'Aucune commission pour l’instant',
  emptyHint: 'Une commission est un groupe qui tient ses propres réunions. Ajoutez la première.',
  withYou_one: '{{count}} membre\u00a0: vous',
  withYou_other: '{{count}} membres, dont vous',
  planned_one: '{{count}} réunion à venir',
  planned_other: '{{count}} réunions à venir',
  show: 'Afficher',
  views: { members: 'Membres', meetings: 'Réunions' },
  you: '{{name}} (vous)',
  alsoIn: 'Aussi dans {{names}}',
  chooseMembers: 'Choisir les membres',
  noMembers: 'Personne ne siège encore dans cette commission.',
  newMeeting: 'Nouvelle réunion',
  noMeetings: 'Aucune réunion n’est prévue pour cette commission.',
  past: '{{days}} derniers jours',
  gone: 'Cette commission n’existe plus.',
  delete: {
    action: 'Supprimer la commission',
    cancels_one: 'Cette action est définitive. Cette réunion sera annulée\u00a0:',
    cancels_other: 'Cette action est définitive. Ces {{count}} réunions seront annulées\u00a0:',
    cancelsNone:
      'Cette action est définitive. Aucune réunion ne sera annulée, et ses membres restent dans le projet.',
    joint_one: '{{count}} réunion commune aura lieu sans cette commission.',
    joint_other: '{{count}} réunions communes auront lieu sans cette commission.',
  },
};
