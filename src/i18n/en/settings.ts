export const settings = {
  title: 'Settings',
  name: 'My name',
  commissions: 'My commissions',
  noCommission: 'None yet',
  notifications: {
    detail: 'Your meetings, conflicts and polls',
    notAsked: 'This device needs your permission to show them.',
    allow: 'Allow notifications',
    blocked: 'Notifications are off in system settings',
    inAppOnly: 'They show only inside Quorate, while it is open.',
    openSystem: 'Open system settings',
  },
  project: 'Project',
  shareCode: 'Share code',
  switchProject: 'Switch project',
  creator: 'Creator only',
  leave: {
    action: 'Leave project',
    title: 'Leave {{project}}?',
    message:
      'The project is removed from this device, and the name {{name}} can be picked again. To come back you need the code, {{code}}.',
  },
  regenerate: {
    action: 'Regenerate code',
    title: 'Regenerate the code?',
    message:
      'The code {{code}}, its link and its QR code stop working. Those who have joined keep their access.',
  },
  deletion: {
    action: 'Delete project',
    title: 'Delete {{project}}?',
    message: 'Every member loses the project at once, with all its meetings and polls.',
  },
};
