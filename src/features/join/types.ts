import type { Member } from '@quorate/core';

/** A row of Pick Name. */
export interface ListedName extends Member {
  commissionNames: string[];
}

export interface NameChoice {
  id: string;
  firstName: string;
  how: 'claim' | 'takeOver' | 'add';
}

/** The boxes that the user has touched, by commission. */
export type Ticks = Readonly<Record<string, boolean>>;
