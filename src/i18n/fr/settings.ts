import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Réglages',
  name: 'Mon prénom',
  commissions: 'Mes commissions',
  noCommission: 'Aucune pour le moment',
  notifications: {
    detail: 'Vos réunions, conflits et sondages',
    notAsked: 'Cet appareil a besoin de votre accord pour les afficher.',
    allow: 'Autoriser les notifications',
    blocked: 'Les notifications sont désactivées dans les réglages du système',
    inAppOnly: 'Elles ne s’affichent que dans Quorate, quand l’application est ouverte.',
    openSystem: 'Ouvrir les réglages du système',
  },
  project: 'Projet',
  shareCode: 'Partager le code',
  switchProject: 'Changer de projet',
  creator: 'Réservé au créateur',
  leave: {
    action: 'Quitter le projet',
    title: 'Quitter {{project}}\u00a0?',
    message:
      'Le projet sera retiré de cet appareil et le prénom {{name}} pourra être choisi à nouveau. Pour revenir, il vous faudra le code\u00a0: {{code}}.',
  },
  regenerate: {
    action: 'Régénérer le code',
    title: 'Régénérer le code\u00a0?',
    message:
      'Le code {{code}}, son lien et son QR code ne fonctionneront plus. Les membres déjà inscrits gardent leur accès.',
  },
  deletion: {
    action: 'Supprimer le projet',
    title: 'Supprimer {{project}}\u00a0?',
    message: 'Tous les membres perdront aussitôt le projet, avec ses réunions et ses sondages.',
  },
};
