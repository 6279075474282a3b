import { checkConflicts, findConflicts, type Meeting, type Slot } from '@quorate/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { WriteNotice } from '@/components/WriteNotice';
import { MeetingSummaryBox } from '@/features/meetings/components/MeetingSummaryBox';
import { useProject } from '@/features/project/hooks/useProject';
import { formatSlot } from '@/i18n/format';
import { explainError } from '@/i18n/messages';
import { failedWith } from '@/services/api/ApiError';
import { useOffline } from '@/stores/connection';
import { say } from '@/stores/snackbar';

import { useMoveMeeting } from '../hooks/useMoveMeeting';
import { asCandidate } from '../utils';
import { FreeSlots } from './FreeSlots';

interface MoveSheetProps {
  meeting: Meeting;
  onDismiss: () => void;
}

/** Moves a stored meeting to a free slot in one tap. Any other time goes through the editor. */
export function MoveSheet({ meeting, onDismiss }: MoveSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { schedule } = useProject();
  const offline = useOffline();
  const move = useMoveMeeting();
  const candidate = asCandidate(meeting);

  function openEditor(slot?: Slot): void {
    onDismiss();
    navigation.navigate('MeetingEditor', { meetingId: meeting.id, ...slot });
  }

  function tellOf(moved: Meeting): void {
    const acknowledged = checkConflicts(schedule, candidate).fingerprint;
    const undo = (): void =>
      void move.mutateAsync({ meeting: moved, to: meeting, acknowledged }).then(
        () => say(t('conflicts.move.undone', { slot: formatSlot(meeting) })),
        (error: unknown) => say(t('conflicts.move.notUndone', { reason: explainError(error) }))
      );
    onDismiss();
    say(t('conflicts.move.done', { slot: formatSlot(moved) }), {
      label: t('conflicts.move.undo'),
      onPress: undo,
    });
  }

  function pick(slot: Slot): void {
    if (findConflicts(schedule, { ...candidate, ...slot }).length > 0) openEditor(slot);
    else move.mutate({ meeting, to: slot }, { onSuccess: tellOf });
  }

  return (
    <Sheet title={t('conflicts.move.title')} onDismiss={onDismiss}>
      <MeetingSummaryBox meeting={meeting} />
      {failedWith(move.error, 'conflicts_changed') ? (
        <Banner tone="danger" text={t('conflicts.move.taken')} />
      ) : (
        <WriteNotice error={move.error} />
      )}
      <FreeSlots candidate={candidate} disabled={offline || move.isPending} onPick={pick} />
      <Text variant="small" tone="muted">
        {t(meeting.seriesId ? 'conflicts.move.hintSeries' : 'conflicts.move.hint')}
      </Text>
      <Button
        kind="outline"
        label={t('conflicts.move.other')}
        disabled={offline || move.isPending}
        onPress={() => openEditor()}
      />
    </Sheet>
  );
}
