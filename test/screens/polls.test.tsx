import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl } from './support/actions';
import { launch, seedCouncil, server } from './support/phone';

test('a member opens a date poll, votes, closes it and starts a meeting from it', async () => {
  const { creator } = await seedCouncil(server.url, { commissions: { Finance: ['Lea', 'Marc'] } });
  await launch({ as: creator, link: 'quorate://app/polls' });
  await screen.findByText('No polls.');

  await pressButton('New poll');
  fireEvent.changeText(await screen.findByLabelText('Question'), 'Budget workshop');
  await pressControl('radio', 'Dates');
  await pressControl('switch', 'Multiple choice');
  await pressButton('Create poll');

  fireEvent.press((await screen.findAllByRole('checkbox', { name: /0 votes/ }))[1]);
  await screen.findByText('Your vote is saved.');
  const [poll] = (await creator.snapshot()).polls;
  expect(poll).toMatchObject({ kind: 'date', votes: [{ optionId: poll.options[1].id }] });

  await pressButton('Close poll');
  await screen.findByText('Close this poll?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Close poll' }).at(-1));
  await waitFor(() => expect(screen.queryByText('Close this poll?')).not.toBeOnTheScreen());
  await pressButton('Create meeting from winner');
  await screen.findByDisplayValue('Budget workshop');
});
