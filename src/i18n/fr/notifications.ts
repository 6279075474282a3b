import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Notifications',
  channel: 'Réunions et sondages',
  types: {
    meeting_new: 'Nouvelle réunion\u00a0: {{title}}',
    meeting_changed: 'Réunion modifiée\u00a0: {{title}}',
    meeting_cancelled: 'Réunion annulée\u00a0: {{title}}',
    conflict: 'Conflit\u00a0: {{title}}',
    poll_new: 'Nouveau sondage\u00a0: {{title}}',
  },
  when: '{{day}} à {{time}}',
  bookedTwice: 'Vous avez deux réunions le {{when}}',
  andOthers_one: '{{text}} (+{{count}} autre réunion)',
  andOthers_other: '{{text}} (+{{count}} autres réunions)',
  voteBy: 'Votez avant le {{when}}',
  voteWanted: 'Le vote est ouvert',
  banner: '{{title}} · {{body}}',
  open: 'Ouvrir',
  seeAll: 'Voir les {{total}}',
  projectGone: 'Ce projet n’est plus sur cet appareil.',
};
