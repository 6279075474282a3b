import { randomUUID } from 'node:crypto';

import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { pressButton, pressControl } from './support/actions';
import { launch, seedCouncil, server } from './support/phone';

async function openSetup(council) {
  await launch({ as: council.creator });
  await pressControl('tab', 'Commissions');
  await pressButton(/^Members and seats/);
}

test('a phone adds a commission and a member with the return key, and ticks the seat', async () => {
  const council = await seedCouncil(server.url);
  await openSetup(council);
  await userEvent.type(await screen.findByLabelText('Add a commission'), 'Finance', {
    submitEditing: true,
  });
  await userEvent.type(screen.getByLabelText('Add a member by first name'), 'Marc', {
    submitEditing: true,
  });
  await pressControl('checkbox', 'Marc, Finance');
  await pressButton('Done');

  await screen.findByText('1 member');
  const { members, memberships } = await council.creator.snapshot();
  const marc = members.find(({ firstName }) => firstName === 'Marc');
  expect(memberships).toEqual([expect.objectContaining({ memberId: marc.id })]);
});

test('a new member’s checkbox stays mounted while the member is saved', async () => {
  const council = await seedCouncil(server.url, { commissions: { Finance: [] } });
  await openSetup(council);
  const input = await screen.findByLabelText('Add a member by first name');
  fireEvent.changeText(input, 'Marc');
  fireEvent(input, 'submitEditing');
  const checkbox = screen.getByRole('checkbox', { name: 'Marc, Finance' });

  await screen.findByRole('button', { name: 'Edit Marc', disabled: false });
  // A later change arrives only after the snapshot that contains Marc.
  await council.creator.call('POST', '/members', { id: randomUUID(), firstName: 'Zoé' });
  await screen.findByText('Zoé');

  expect(screen.getByRole('checkbox', { name: 'Marc, Finance' }) === checkbox).toBe(true);
});

test('a list pasted into the add field is previewed and imported', async () => {
  const council = await seedCouncil(server.url);
  await openSetup(council);
  fireEvent.changeText(
    await screen.findByLabelText('Add a member by first name'),
    'Finance: Léa, Marc\nUrbanism: Marc, Inès'
  );
  await screen.findByText('Adds 2 members, 2 commissions and 4 seats');
  await pressButton('Import');

  expect(await screen.findByRole('checkbox', { name: 'Inès, Urbanism' })).toBeChecked();
  expect((await council.creator.snapshot()).memberships).toHaveLength(4);
});

test('a commission takes everyone with "Select all", and is then deleted', async () => {
  const council = await seedCouncil(server.url, { commissions: { Plenary: ['Marc'] } });
  await launch({ as: council.creator });
  await pressControl('tab', 'Commissions');
  await pressButton(/Plenary/);
  await pressButton('Choose members');
  await pressButton('Select all');
  await pressButton('Done');
  await screen.findByText('Lea (you)');
  expect((await council.creator.snapshot()).memberships).toHaveLength(2);

  await pressButton('Edit commission');
  await pressButton('Delete commission');
  await pressButton('Delete');
  await screen.findByText('No commissions yet');
});
