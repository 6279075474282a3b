import { expect, test } from 'vitest';

import { subscriptionLink } from './calendarLinks';

const FEED = 'https://quorate.example/feeds/secret.ics';
const WEBCAL = 'webcal://quorate.example/feeds/secret.ics';

test('Apple and Google are handed the webcal address', () => {
  expect(subscriptionLink('apple', FEED, 'Council')).toBe(WEBCAL);
  expect(new URL(subscriptionLink('google', FEED, 'Council')).searchParams.get('cid')).toBe(WEBCAL);
});

test('a project’s name stays a name in Outlook’s link', () => {
  const name = 'Parks &url=elsewhere #1';
  const { searchParams } = new URL(subscriptionLink('outlook', FEED, name));
  expect(Object.fromEntries(searchParams)).toEqual({ url: FEED, name });
});
