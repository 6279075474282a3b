import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { launch, seedCouncil, server } from './support/phone';

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

async function openSetup(council) {
  await launch({ as: council.creator });
  await press('tab', 'Commissions');
  await press('button', /^Members and seats/);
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
  await press('checkbox', 'Marc, Finance');
  await press('button', 'Done');

  await screen.findByText('1 member');
  const { members, memberships } = await council.creator.snapshot();
  const marc = members.find(({ firstName }) => firstName === 'Marc');
  expect(memberships).toEqual([expect.objectContaining({ memberId: marc.id })]);
});

test('a list pasted into the add field is previewed and imported', async () => {
  const council = await seedCouncil(server.url);
  await openSetup(council);
  fireEvent.changeText(
    await screen.findByLabelText('Add a member by first name'),
    'Finance: Léa, Marc\nUrbanism: Marc, Inès'
  );
  await screen.findByText('Adds 2 members, 2 commissions and 4 seats');
  await press('button', 'Import');

  expect(await screen.findByRole('checkbox', { name: 'Inès, Urbanism' })).toBeChecked();
  expect((await council.creator.snapshot()).memberships).toHaveLength(4);
});

test('a commission takes everyone with "Select all", and is then deleted', async () => {
  const council = await seedCouncil(server.url, { commissions: { Plenary: ['Marc'] } });
  await launch({ as: council.creator });
  await press('tab', 'Commissions');
  await press('button', /Plenary/);
  await press('button', 'Choose members');
  await press('button', 'Select all');
  await press('button', 'Done');
  await screen.findByText('Lea (you)');
  expect((await council.creator.snapshot()).memberships).toHaveLength(2);

  await press('button', 'Edit commission');
  await press('button', 'Delete commission');
  await press('button', 'Delete');
  await screen.findByText('No commissions yet');
});
