import {
  commissionSchema,
  findProblem,
  memberSchema,
  type NameRole,
  type Roster,
  sameName,
} from '@quorate/core';
import type { StringSchema } from 'yup';

import { i18n } from '@/i18n/i18n';

const FIELDS = { member: memberSchema.fields.firstName, commission: commissionSchema.fields.name };

/** The roster's names, but for that of the member or commission that is being renamed. */
export function namesIn(
  { members, commissions }: Pick<Roster, 'members' | 'commissions'>,
  exceptId?: string
): { members: string[]; commissions: string[] } {
  return {
    members: members.filter(({ id }) => id !== exceptId).map(({ firstName }) => firstName),
    commissions: commissions.filter(({ id }) => id !== exceptId).map(({ name }) => name),
  };
}

/** The server's rule for the name, and that it is none of those taken. */
export function nameRule(role: NameRole, taken: readonly string[]): StringSchema<string> {
  return (FIELDS[role] as StringSchema<string>).test((value, { createError }) => {
    const name = taken.find((other) => sameName(other, value));
    // As a function, since yup would fill any "${…}" in a user's name.
    return !name || createError({ message: () => i18n.t(`setup.taken.${role}`, { name }) });
  });
}

export function judgeName(role: NameRole, name: string, taken: readonly string[]): string | null {
  return findProblem(nameRule(role, taken), name);
}
