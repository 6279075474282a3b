import type { InferType } from 'yup';

import { LIMITS } from '../limits';
import { COLOURS } from '../model';
import { choice, distinctIds, flag, id, list, name, record, wholeNumber } from './fields';
import { problem } from './problems';

export const memberSchema = record({ firstName: name(LIMITS.firstName) });
export type MemberInput = InferType<typeof memberSchema>;

export const newMemberSchema = memberSchema.shape({ id: id() });
export type NewMember = InferType<typeof newMemberSchema>;

export const claimSchema = record({ takeOver: flag().optional() });
export type ClaimRequest = InferType<typeof claimSchema>;

export const commissionSchema = record({
  name: name(LIMITS.commissionName),
  colour: choice(COLOURS),
});
export type CommissionInput = InferType<typeof commissionSchema>;

export const newCommissionSchema = commissionSchema.shape({ id: id() });
export type NewCommission = InferType<typeof newCommissionSchema>;

const seats = list(
  record({ memberId: id(), commissionId: id() }),
  0,
  LIMITS.seatChanges
).optional();

export const seatChangesSchema = record({ add: seats, remove: seats });
export type SeatChanges = InferType<typeof seatChangesSchema>;

const commissionPosition = wholeNumber().test(
  'position',
  problem('unknownPosition'),
  (position, { from }) => {
    const { commissions } = from?.[1]?.value as { commissions: unknown };
    return !Array.isArray(commissions) || position < commissions.length;
  }
);

/**
 * A roster to merge by name: an id is used only for a name that the project lacks. Seats are
 * positions in `commissions`, so that 200 members on 50 commissions fit in one request.
 */
export const rosterImportSchema = record({
  commissions: list(newCommissionSchema, 0, LIMITS.commissions).test(distinctIds),
  members: list(
    newMemberSchema.shape({ commissions: list(commissionPosition, 0, LIMITS.commissions) }),
    0,
    LIMITS.members
  ).test(distinctIds),
});
export type RosterImport = InferType<typeof rosterImportSchema>;
