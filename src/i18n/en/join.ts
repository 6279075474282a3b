export const join = { title: 'Join' };
