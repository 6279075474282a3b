import { type Member, type MemberInput, type NewMember, sameName, tidyLine } from '@quorate/core';

import { type Change, type Creation, repeated } from '../../changes';
import { found, Refusal, requireWithinLimit } from '../../errors';
import { claimName, revokeName } from '../devices/service';

async function saveMember({ data, roster }: Change, draft: Member): Promise<Member> {
  const member = { ...draft, firstName: tidyLine(draft.firstName) };
  for (const other of roster.members.values())
    if (other.id !== member.id && sameName(other.firstName, member.firstName))
      throw new Refusal('name_exists', {
        message: 'Someone in the project already has this name. Add an initial.',
      });
  await data.roster.saveMembers([member]);
  return member;
}

async function saveNewMember(change: Change, input: NewMember): Promise<Member> {
  if (await change.data.roster.everHadMember([input.id])) throw new Refusal('not_found');
  requireWithinLimit('members', change.roster.members.size + 1);
  return saveMember(change, { ...input, claimed: false });
}

/** A caller with no name is adding themselves, and holds the new name at once. */
export async function addMember(change: Change, input: NewMember): Promise<Creation<Member>> {
  const stored = change.roster.members.get(input.id);
  const isSelf = change.caller.memberId === null;
  if (stored && !isSelf) return repeated(change, stored);
  const member = stored ?? (await saveNewMember(change, input));
  if (isSelf) await claimName(change, member.id);
  return { thing: { ...member, claimed: isSelf }, isNew: !stored };
}

export function renameMember(change: Change, id: string, input: MemberInput): Promise<Member> {
  return saveMember(change, { ...found(change.roster.members.get(id)), ...input });
}

export async function deleteMember(change: Change, id: string): Promise<void> {
  const { data, roster, project } = change;
  if (found(roster.members.get(id)).id === project.creatorMemberId)
    throw new Refusal('forbidden', { message: 'The creator of the project cannot be deleted.' });
  const holder = await data.devices.holderOf(id);
  if (holder) await revokeName(change, holder, { endReason: 'member_deleted' });
  await data.roster.deleteMember(id);
  await data.polls.removeVotesOf(id);
  await data.absences.removeAllOf(id);
}
