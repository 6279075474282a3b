export const meetings = { title: 'Meeting' };
