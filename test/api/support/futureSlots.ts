import { randomUUID } from 'node:crypto';

import { HOUR, type Slot, toSlot } from '@quorate/core';

import type { Device, MeetingPlan } from '../../server/client';
import { times } from './town';

/** Far enough ahead for servers that run on the system clock. */
const FIRST_SLOT_START = Date.parse('2083-01-01T00:00:00Z');

/** A one-hour slot. Slots with different `hourIndex` values do not overlap. */
export function getFutureSlot(hourIndex: number): Slot {
  const from = FIRST_SLOT_START + hourIndex * HOUR;
  return toSlot({ from, to: from + HOUR });
}

export function planFinanceMeeting(hourIndex = 0): MeetingPlan {
  return { commissions: ['Finance'], ...getFutureSlot(hourIndex) };
}

/** The body of `POST /series`: `dateCount` consecutive slots from `firstHourIndex`. */
export function buildSeriesBody(
  device: Device,
  firstHourIndex: number,
  dateCount: number,
  overrides?: Partial<MeetingPlan>
) {
  const occurrences = times(dateCount, (index) => ({
    id: randomUUID(),
    ...getFutureSlot(firstHourIndex + index),
  }));
  return { ...device.draft({ ...planFinanceMeeting(), ...overrides }), occurrences };
}

/** Saves `meetingCount` Finance meetings in consecutive slots, 100 per request. */
export async function saveManyMeetings(
  device: Device,
  meetingCount: number,
  overrides?: Partial<MeetingPlan>
): Promise<void> {
  for (let savedCount = 0; savedCount < meetingCount; savedCount += 100) {
    const dateCount = Math.min(100, meetingCount - savedCount);
    await device.call('POST', '/series', buildSeriesBody(device, savedCount, dateCount, overrides));
  }
}
