import {
  type Conflict,
  type ConflictGroup,
  fingerprintOf,
  groupByMeeting,
  splitBySeen,
} from '@quorate/core';
import { impactAsync, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { PillButton } from '@/components/PillButton';
import { Text } from '@/components/Text';
import { WriteDialog } from '@/components/WriteDialog';
import { capitalised, formatNames, formatSlot } from '@/i18n/format';

import { isCut } from '../utils';

const BRIEF = { meetings: 3, names: 5 };
const IN_FULL = { meetings: Infinity, names: Infinity };

/** A device that cannot vibrate loses nothing. */
const ignore = (): void => undefined;

interface CaughtProps extends ConflictGroup {
  isNew: boolean;
  mostNames: number;
}

function Caught({ meeting, people, isNew, mostNames }: CaughtProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="listitem" className="rounded-xl bg-page px-3 py-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="strong" className="max-w-full">
          {formatNames([...people.values()], mostNames)}
        </Text>
        {isNew && <Badge kind="conflict" label={t('conflicts.confirm.new')} />}
      </View>
      <Text variant="small" tone="muted" numberOfLines={2}>
        {meeting.title}
      </Text>
      <Text variant="small" tone="muted">
        {capitalised(formatSlot(meeting))}
      </Text>
    </View>
  );
}

interface ConfirmAnywayDialogProps {
  /** Of one meeting, or of all the dates of a series. */
  conflicts: readonly Conflict[];
  /** When the server's list differed: the one that the user had confirmed. */
  seen?: readonly Conflict[];
  busy: boolean;
  error: unknown;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function ConfirmAnywayDialog({
  conflicts,
  seen,
  busy,
  error,
  onConfirm,
  onDismiss,
}: ConfirmAnywayDialogProps): ReactNode {
  const { t } = useTranslation();
  const [most, setMost] = useState(BRIEF);
  const { fresh, known } = splitBySeen(conflicts, seen ?? conflicts);
  const rows = [
    ...groupByMeeting(fresh).map((group) => ({ ...group, isNew: true })),
    ...groupByMeeting(known).map((group) => ({ ...group, isNew: false })),
  ];
  const count = new Set(conflicts.map(({ memberId }) => memberId)).size;
  const clear = count === 0;
  const title = clear ? t('conflicts.confirm.clearTitle') : t('conflicts.confirm.title', { count });
  const news = seen && t(clear ? 'conflicts.confirm.cleared' : 'common.errors.conflicts_changed');

  const fingerprint = fingerprintOf(conflicts);
  useEffect(() => {
    notificationAsync(NotificationFeedbackType.Warning).catch(ignore);
  }, [fingerprint]);

  return (
    <WriteDialog
      title={title}
      write={{ isPending: busy, error }}
      confirm={{
        kind: clear ? 'primary' : 'danger',
        label: t(clear ? 'conflicts.confirm.plain' : 'conflicts.confirm.anyway'),
        onPress() {
          impactAsync().catch(ignore);
          onConfirm();
        },
      }}
      dismissLabel={t('conflicts.confirm.back')}
      onDismiss={onDismiss}>
      {news ? <Banner tone={clear ? 'free' : 'danger'} text={news} /> : null}
      {!clear && (
        <View role="list" className="gap-2">
          {rows.slice(0, most.meetings).map((row) => (
            <Caught key={row.meeting.id + row.isNew} {...row} mostNames={most.names} />
          ))}
        </View>
      )}
      {isCut(rows, most) && (
        <PillButton
          label={t('conflicts.confirm.showAll')}
          icon="chevron-down"
          className="self-start"
          onPress={() => setMost(IN_FULL)}
        />
      )}
    </WriteDialog>
  );
}
