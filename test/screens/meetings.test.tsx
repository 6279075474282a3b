import { screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { enterText, pressButton, pressControl } from './support/actions';
import { launch, seedCouncil, server } from './support/phone';

const COMMISSIONS = { Finance: ['Lea', 'Marc'], Urbanism: ['Marc', 'Inès'] };

/** On Tuesday 12 January 2055, in the phone's own time. */
const at = (start: string, end: string) => ({
  start: new Date(`2055-01-12T${start}`).toISOString(),
  end: new Date(`2055-01-12T${end}`).toISOString(),
});
const BUDGET = { title: 'Budget review', commissions: ['Finance'], ...at('18:00', '19:30') };
const NEW = `quorate://app/edit-meeting?${new URLSearchParams(at('19:00', '20:00'))}`;

async function answer(dialog: RegExp, name: string) {
  await userEvent.press(within(await screen.findByLabelText(dialog)).getByRole('button', { name }));
}

test('a conflict is shown, confirmed in the dialog, and the meeting then cancelled', async () => {
  const council = await seedCouncil(server.url, { commissions: COMMISSIONS });
  await council.creator.schedule(BUDGET);
  await launch({ as: await council.join('Inès'), link: NEW });
  await enterText('Title', 'Station plan');
  await screen.findByText(/Budget review/);

  await pressButton('Confirm anyway');
  await answer(/^Double-book/, 'Confirm anyway');
  await screen.findByText('Scheduled by Inès');

  await pressButton('Cancel meeting');
  await answer(/^Cancel this meeting/, 'Cancel meeting');
  await screen.findByText('This meeting was cancelled.');
  expect((await council.creator.snapshot()).meetings).toMatchObject([
    { title: 'Budget review', status: 'scheduled' },
    { title: 'Station plan', status: 'cancelled' },
  ]);
});

test('a monthly series is entered by thumb, with one date skipped', async () => {
  const { creator } = await seedCouncil(server.url, { commissions: COMMISSIONS });
  await launch({ as: creator, link: NEW });
  await enterText('Title', 'Finance sitting');
  await pressButton(/^Date, /);
  await pressButton('Wednesday 20 January 2055');
  await pressButton('Pick a time: Start');
  await pressControl('radio', '19:30');
  await pressButton(/^Repeat, /);
  await pressControl('radio', 'Monthly, 3rd Wednesday');
  await pressButton('Review dates');
  await pressControl('checkbox', /^Wed 17 Feb/);
  await pressButton('Confirm');

  await screen.findByText('Part of a series');
  expect(screen.getByText('19:30–20:30')).toBeOnTheScreen();
  expect((await creator.snapshot()).meetings).toHaveLength(11);
});

test('a stale edit shows the fresh data, and puts my changes back on request', async () => {
  const { creator } = await seedCouncil(server.url, { commissions: COMMISSIONS });
  const meeting = await creator.schedule(BUDGET);
  await launch({ as: creator, link: `quorate://app/edit-meeting/${meeting.id}` });
  await enterText('Title', 'Budget vote');
  await creator.edit(meeting, { location: 'Room 2' });
  await pressButton('Confirm');

  await screen.findByText('This meeting was changed by someone else.');
  await waitFor(() => expect(screen.getByLabelText('Title')).toHaveDisplayValue('Budget review'));
  await pressButton('Put my changes back');
  await screen.findByDisplayValue('Budget vote');
  expect(screen.getByLabelText('Location')).toHaveDisplayValue('Room 2');
});
