import { describe, expect, test } from 'vitest';

import { clockAt, DAY_MINUTES, firstAfter, mayBeUnfinished, parseClock, sameHalfAs } from './clock';

describe('a typed time', () => {
  test.each([
    ['18', '18:00'],
    ['9', '09:00'],
    ['930', '09:30'],
    ['0930', '09:30'],
    ['1830', '18:30'],
    ['18:', '18:00'],
    ['18h', '18:00'],
    ['18h30', '18:30'],
    ['18 H 30', '18:30'],
    ['18.30', '18:30'],
    ['18,30', '18:30'],
    [' 18 30\t', '18:30'],
    ['18:30:00', '18:30'],
    ['１８：３０', '18:30'],
    ['6:30', '06:30'],
    ['6:30 pm', '18:30'],
    ['6:30\u202fPM', '18:30'],
    ['630p', '18:30'],
    ['6 p.m.', '18:00'],
    ['12 am', '00:00'],
    ['12:15pm', '12:15'],
    ['24:00', '00:00'],
  ])('%j is %s', (text, clock) => {
    expect(parseClock(text)).toBe(clock);
  });

  test.each([
    '',
    'soon',
    '25',
    '24:30',
    '18:60',
    '18:3',
    '183',
    '18300',
    '18 am',
    '0 pm',
    '-1',
    '18-19',
  ])('%j is no time', (text) => {
    expect(parseClock(text)).toBe('');
  });

  test('may be unfinished until it has its minutes or its half of the day', () => {
    const texts = ['2', '20', '203', '20:3', '2030', '8:30', '8pm'];
    expect(texts.filter(mayBeUnfinished)).toEqual(['2', '20', '203', '20:3']);
  });

  test('reads back every minute of the day', () => {
    const clocks = Array.from({ length: DAY_MINUTES }, (_, minutes) => clockAt(minutes));
    expect(clocks.map((clock) => parseClock(clock))).toEqual(clocks);
  });
});

describe('on a 12-hour clock', () => {
  test.each([
    ['6:30', '09:00', '18:30'],
    ['7', '18:00', '19:00'],
    ['10', '09:00', '10:00'],
    ['12', '09:00', '12:00'],
    ['6:30 am', '18:00', '06:30'],
    ['06:30', '18:00', '06:30'],
    ['1830', '09:00', '18:30'],
  ])('a start of %j in place of %s is %s', (text, before, clock) => {
    expect(parseClock(text, sameHalfAs(before))).toBe(clock);
  });

  test.each([
    ['11', '09:00', '11:00'],
    ['1', '11:00', '13:00'],
    ['8', '18:00', '20:00'],
    ['12:30', '21:00', '00:30'],
  ])('an end of %j after %s is %s', (text, start, clock) => {
    expect(parseClock(text, firstAfter(start))).toBe(clock);
  });
});
