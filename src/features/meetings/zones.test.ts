import { afterEach, expect, test, vi } from 'vitest';

import { getDeviceZone } from './zones';

afterEach(() => vi.restoreAllMocks());

test.each([
  ['Europe/Paris', -60, 'Europe/Paris'],
  ['Etc/Unknown', 0, 'Etc/GMT+0'],
  ['GMT+01:00', -60, 'Etc/GMT-1'],
  [undefined, 300, 'Etc/GMT+5'],
])('a device that reports %s at offset %i uses %s', (timeZone, offsetMinutes, expected) => {
  vi.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ timeZone });
  vi.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offsetMinutes);
  expect(getDeviceZone()).toBe(expected);
});
