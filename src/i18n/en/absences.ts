export const absences = { title: 'I’m unavailable' };
