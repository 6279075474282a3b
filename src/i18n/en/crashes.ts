export const crashes = {
  title: 'Something went wrong',
  hint: 'Your saved meetings and polls are safe.',
};
