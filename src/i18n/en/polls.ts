export const polls = { title: 'Polls' };
