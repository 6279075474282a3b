import { DAY, LIMITS } from '@quorate/core';

/** Where the snapshot's past ends. It moves once a day, so that a snapshot can be kept that long. */
export function snapshotStart(now: number): number {
  return (Math.floor(now / DAY) - LIMITS.snapshotPastDays) * DAY;
}
