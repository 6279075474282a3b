import { type Endpoint, seedCouncil } from '../../server/client';
import { buildSeriesBody, getFutureSlot, planFinanceMeeting } from './futureSlots';
import { TOWN } from './town';

export type SampleProject = Awaited<ReturnType<typeof seedSampleProject>>;

/** Seeds a project with a row in every table. Marc creates them, so he may edit or delete any. */
export async function seedSampleProject({ url, inspect }: Endpoint) {
  const council = await seedCouncil({ url, inspect }, TOWN);
  const marc = await council.join('Marc');
  const meeting = await marc.schedule(planFinanceMeeting(0));
  const series = buildSeriesBody(marc, 1, 2);
  await marc.call('POST', '/series', series);
  const absence = await marc.addAbsence(getFutureSlot(3));
  await marc.vote(await marc.openPoll({ options: ['Yes', 'No'], commissions: ['Finance'] }), 0);
  const pollWithoutVotes = await marc.openPoll({ options: ['Yes', 'No'] });
  const feed = await marc.call<{ url: string }>('POST', '/feed');

  return {
    ...council,
    marc,
    feedSecret: /([\w-]+)\.ics$/.exec(feed.url)![1]!,
    /** The plural keys match the first path segment of the routes that take the id. */
    ids: {
      projects: council.projectId,
      members: council.memberId('Marc'),
      commissions: council.commissionId('Finance'),
      meetings: meeting.id,
      series: series.id,
      absences: absence.id,
      polls: pollWithoutVotes.id,
      options: pollWithoutVotes.options[0]!.id,
      occurrences: series.occurrences[0]!.id,
      memberOutsideFinance: council.memberId('Zoé'),
    },
  };
}
