import { dayAround, HOUR, toSlot } from '@quorate/core';
import { fireEvent, screen } from '@testing-library/react-native';

import { useAgendaView } from '@/stores/agendaView';

import { enterText, pressButton, pressControl, setWindowSize } from './support/actions';
import { findLayoutDeviations } from './support/layout';
import { launch, seedCouncil, server } from './support/phone';

const COMMISSIONS = {
  'Finance and general administration': ['Lea', 'Marc'],
  Urbanism: ['Lea', 'Marc', 'Marie-Christine'],
};

let council, meeting, poll;

function createSlot(daysAhead: number) {
  const from = dayAround(Date.now(), daysAhead).from + 18 * HOUR;
  return toSlot({ from, to: from + HOUR });
}

beforeAll(async () => {
  council = await seedCouncil(server.url, { commissions: COMMISSIONS });
  const { creator } = council;
  for (const name of Object.keys(COMMISSIONS)) {
    const details = { title: 'Budget review', location: 'Town hall', commissions: [name] };
    meeting = await creator.schedule({ ...details, ...createSlot(7) });
  }
  await creator.addAbsence(createSlot(8));
  poll = await creator.openPoll({
    question: 'Which day?',
    options: [createSlot(7), createSlot(9)],
  });
  await creator.vote(poll, 0);
});

beforeEach(() => useAgendaView.setState({ ...useAgendaView.getInitialState(), restored: true }));

const openPath = (path: string) => launch({ as: council.creator, link: `quorate://${path}` });

async function expectCssLayout(visibleText: string | RegExp) {
  await screen.findAllByText(visibleText);
  expect(await findLayoutDeviations()).toEqual([]);
}

describe.each([1, 2])('at font scale %d, Yoga gives each view its CSS size', (fontScale) => {
  beforeAll(() => setWindowSize(360, 740, fontScale));

  test.each([
    ['app/welcome', 'Join with a code'],
    ['app/create', 'Create'],
    ['join', /QR code/],
    ['app/my-commissions', 'Urbanism'],
    ['app/setup', 'Marie-Christine'],
    ['app/share', 'Share invitation'],
    ['app/agenda', 'Budget review'],
    ['app/commissions', 'Urbanism'],
    ['app/polls', 'Which day?'],
    ['app/settings', 'Allow notifications'],
    ['app/conflicts', 'Budget review'],
    ['app/unavailable', /18:00/],
    ['app/edit-absence', 'Save'],
    ['app/calendar', 'Create my private address'],
    ['app/edit-poll', 'Create poll'],
  ])('at %s', async (path, visibleText) => {
    await openPath(path);
    await expectCssLayout(visibleText);
  });

  test('in Pick Name', async () => {
    await launch({ link: `quorate://join/${council.code}` });
    await expectCssLayout('Marie-Christine');
  });

  test('in the week view', async () => {
    await openPath('app/agenda');
    await pressControl('radio', 'Week');
    const layout = { width: 344, height: 400 };
    fireEvent(screen.getByText('No meetings this week.'), 'layout', { nativeEvent: { layout } });
    await pressButton('Next week');
    await expectCssLayout(/Budget/);
  });

  test('in Meeting Detail', async () => {
    await openPath(`app/meetings/${meeting.id}`);
    await expectCssLayout('Town hall');
  });

  test('in Meeting Editor', async () => {
    await openPath(`app/edit-meeting/${meeting.id}`);
    await expectCssLayout('19:00');
  });

  test('in the date sheet', async () => {
    await openPath(`app/edit-meeting/${meeting.id}`);
    await pressButton(/^Date, /);
    await expectCssLayout('28');
  });

  test('in the time sheet', async () => {
    await openPath(`app/edit-meeting/${meeting.id}`);
    await pressButton('Pick a time: Start');
    await expectCssLayout('18:45');
  });

  test('in the conflict dialog', async () => {
    await openPath(`app/edit-meeting/${meeting.id}`);
    await pressButton('Confirm anyway');
    await expectCssLayout(/^Double-book/);
  });

  test('in a commission', async () => {
    await openPath(`app/commissions/${council.commissionId('Urbanism')}`);
    await expectCssLayout('Marie-Christine');
  });

  test('in Poll Detail', async () => {
    await openPath(`app/polls/${poll.id}`);
    await expectCssLayout('Which day?');
  });

  test('in a date poll’s editor', async () => {
    await openPath('app/edit-poll');
    await pressControl('radio', 'Dates');
    await expectCssLayout('Option 2');
  });

  test('in the preview of a pasted list', async () => {
    await openPath('app/setup');
    await enterText('Add a member by first name', 'Sports: Hugo, Marc\nCulture: Marc, Inès');
    await expectCssLayout('Inès');
  });
});
