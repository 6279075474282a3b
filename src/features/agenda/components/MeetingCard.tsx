import type { Meeting } from '@quorate/core';
import { type ReactNode, useMemo } from 'react';

import { useProject } from '@/features/project/hooks/useProject';

import { isUnderWay, toEntries } from '../entries';
import { openMeeting } from '../navigation';
import { EntryCard } from './EntryCard';

/** A meeting of the open project with its date, for lists outside the agenda. A tap opens it. */
export function MeetingCard({ meeting, now }: { meeting: Meeting; now: number }): ReactNode {
  const project = useProject();
  const [entry] = useMemo(() => toEntries(project, [meeting]), [project, meeting]);
  return (
    entry && (
      <EntryCard entry={entry} withDate underWay={isUnderWay(entry, now)} onPress={openMeeting} />
    )
  );
}
