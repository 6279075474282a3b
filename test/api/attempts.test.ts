import { HOUR, MINUTE } from '@quorate/core';
import { describe, expect, test } from 'vitest';

import { newDevice } from '../server/client';
import { useApi } from './support/api';
import { outcome, tally, times } from './support/town';

const WRONG = 'ZZZZ2222';
const from = (address: string) => ({ 'x-forwarded-for': address });
const project = () => ({ name: 'Club', firstName: 'Lea', ...newDevice() });

describe('behind a named proxy', () => {
  const api = useApi({ env: { TRUST_PROXY: '127.0.0.1' } });
  const enter = (code: string, address: string, device = newDevice()) =>
    api.send('POST', '/projects/join', { code, ...device }, from(address));

  test('the tenth wrong code blocks a device for ten minutes, right codes included', async () => {
    const { code } = await api.council();
    const device = newDevice();
    const attempt = (typed: string) => enter(typed, '192.0.2.1', device);
    expect(await tally(times(9, () => attempt(WRONG)))).toEqual({ not_found: 9 });
    expect(await outcome(attempt(code))).toBe(200);

    await api.pass(HOUR);
    expect(await attempt(WRONG)).toMatchObject({
      error: { code: 'too_many_attempts', retryAfter: 600 },
      headers: { 'retry-after': '600' },
    });
    await api.pass(9 * MINUTE);
    expect((await attempt(code)).error?.retryAfter).toBe(60);
    expect(await outcome(enter(code, '192.0.2.1'))).toBe(200);

    await api.pass(MINUTE);
    expect(await outcome(attempt(WRONG))).toBe('not_found');
    expect(await outcome(attempt(code))).toBe(200);
  });

  test('a hundred wrong codes block an IPv6 /64, whatever the device ids', async () => {
    const { code } = await api.council();
    expect(await tally(times(100, (n) => enter(WRONG, `2001:db8:0:1::${n + 1}`)))).toEqual({
      not_found: 99,
      too_many_attempts: 1,
    });

    expect(await outcome(enter(code, '2001:db8:0:1:ffff::1'))).toBe('too_many_attempts');
    expect(await outcome(enter(code, '2001:db8:0:2::1'))).toBe(200);
    await api.pass(10 * MINUTE);
    expect(await outcome(enter(code, '2001:db8:0:1::1'))).toBe(200);
  });

  test('a whole council joins from one network', async () => {
    const { code } = await api.council();
    for (let joined = 0; joined < 110; joined++)
      expect(await outcome(enter(code, '192.0.2.2'))).toBe(200);
  });
});

describe("with the operator's limits, and no proxy", () => {
  const api = useApi({ env: { PROJECTS_PER_HOUR: '3', REQUESTS_PER_MINUTE: '20' } });

  test('requests are limited by token', async () => {
    const council = await api.council();
    const eager = await council.join();

    expect(await tally(times(21, () => eager.send('GET', '/device')))).toEqual({
      200: 20,
      too_many_attempts: 1,
    });
    expect(await outcome(council.creator.send('GET', '/device'))).toBe(200);
  });

  test('new projects are limited by address, and a forwarding header does not change it', async () => {
    await api.pass(2 * HOUR);
    const create = (n: number) => api.send('POST', '/projects', project(), from(`192.0.2.${n}`));

    expect(await tally(times(4, create))).toEqual({ 201: 3, too_many_attempts: 1 });
    await api.pass(HOUR);
    expect(await outcome(create(0))).toBe(201);
  });
});
