import {
  absentDuring,
  attendeesOf,
  type Candidate,
  type Conflict,
  overlaps,
  type Slot,
  toSpan,
} from '@quorate/core';
import { memo, type ReactNode, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { SoftCard } from '@/components/SoftCard';
import { useProject } from '@/features/project/hooks/useProject';

import { useBookedElsewhere } from '../hooks/useBookedElsewhere';
import type { LiveCheck } from '../types';
import { AbsenceNotice } from './AbsenceNotice';
import { BookedList } from './BookedList';
import { DayDrawing } from './DayDrawing';
import { FreeSlots } from './FreeSlots';
import { Tally } from './Tally';

/** Phones announce the tally with its names, and would otherwise say them twice. */
const LIVE = Platform.OS === 'web' ? 'polite' : 'off';

interface DayCardProps {
  candidate: Candidate | null;
  conflicts: readonly Conflict[];
  invited: ReadonlySet<string> | null;
  absentIds: readonly string[];
}

const DayCard = memo(function DayCard({ candidate, ...people }: DayCardProps): ReactNode {
  const { t } = useTranslation();
  const clashing = people.conflicts.length > 0;
  return (
    <SoftCard>
      <Tally {...people} />
      {candidate && <DayDrawing candidate={candidate} clashing={clashing} />}
      <View role="region" aria-label={t('conflicts.title')} aria-live={LIVE}>
        {candidate && clashing && <BookedList conflicts={people.conflicts} day={candidate.start} />}
      </View>
    </SoftCard>
  );
});

interface ConflictPanelProps {
  check: LiveCheck;
  onPick: (slot: Slot) => void;
  /** Further notices, which stand between the card and the free slots. */
  children?: ReactNode;
}

/** Who is free for the meeting being planned, who is not, and where else it could go. */
export function ConflictPanel({ check, onPick, children }: ConflictPanelProps): ReactNode {
  const { schedule, snapshot } = useProject();
  const { candidate, report } = check;
  const people = useMemo(() => {
    if (!candidate) return { invited: null, absentIds: [] };
    const invited = attendeesOf(schedule.seating, candidate.commissionIds);
    return { invited, absentIds: absentDuring(snapshot.absences, invited, candidate) };
  }, [schedule, snapshot, candidate]);
  const span = candidate && toSpan(candidate);
  const bookedElsewhere = useBookedElsewhere(candidate?.commissionIds ?? []).some(
    (booking) => span && overlaps(booking, span)
  );

  const clashing = report.conflicts.length > 0;
  const hindered = clashing || people.absentIds.length > 0 || bookedElsewhere;
  // The conflicts are drawn first; the search for free slots follows in a render of its own.
  const toMove = useDeferredValue(hindered ? candidate : null, null);

  return (
    <View className="gap-3">
      <DayCard candidate={candidate} conflicts={report.conflicts} {...people} />
      <AbsenceNotice memberIds={people.absentIds} />
      {children}
      {hindered && toMove && <FreeSlots candidate={toMove} onlyFree={!clashing} onPick={onPick} />}
    </View>
  );
}
