export const crashes = { title: 'Something went wrong' };
