import { type Clash, clashesFromSeats, type Membership } from '@quorate/core';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Dialog } from '@/components/Dialog';
import { Icon } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useProject } from '@/features/project/hooks/useProject';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useNow } from '@/hooks/useNow';
import { capitalised, formatNames, formatShortDay } from '@/i18n/format';

import { useSteady } from '../hooks/useSteady';
import { timesBeside } from '../utils';

const AT_FIRST = 5;

function SeatClash({ clash: { first, second, memberIds } }: { clash: Clash }): ReactNode {
  const names = useProject()
    .membersIn(memberIds)
    .map(({ firstName }) => firstName);
  return (
    <View accessible role="listitem" className="gap-0.5 rounded-xl bg-page px-3 py-2.5">
      <Text variant="label">
        {capitalised(formatShortDay(second.start))} · {formatNames(names, 8)}
      </Text>
      {[first, second].map((meeting) => (
        <Text key={meeting.id} variant="small" tone="muted">
          {timesBeside(meeting, second.start)} · {meeting.title}
        </Text>
      ))}
    </View>
  );
}

interface SeatClashesProps {
  /** Ticked in this visit and still ticked, saved or not. */
  seats: readonly Membership[];
  /** Unticked and not saved yet. */
  dropped?: readonly Membership[];
}

/** Tells of the upcoming clashes that new seats bring. It blocks nothing and needs no tap. */
export function SeatClashes({ seats, dropped }: SeatClashesProps): ReactNode {
  const { t } = useTranslation();
  const { schedule, me, membersIn } = useProject();
  const now = useNow();
  const edit = useSteady({ taken: seats, dropped });
  const clashes = useMemo(() => clashesFromSeats(schedule, edit, now), [schedule, edit, now]);
  const [listed, setListed] = useState(0);

  const [next] = clashes;
  const caught = membersIn(clashes.flatMap(({ memberIds }) => memberIds));
  const names = caught.map(({ firstName }) => firstName);
  const whose = caught.every(({ id }) => id === me.id) ? 'mine' : 'theirs';
  const headline = t(`conflicts.seats.${whose}`, {
    count: clashes.length,
    names: formatNames(names, 2),
  });
  useAnnouncement(next ? headline : null);
  if (!next) return null;

  return (
    <View role="alert">
      <Touchable
        className="flex-row items-center gap-2 rounded-xl bg-danger-soft py-2.5 pl-3 pr-2"
        onPress={() => setListed(AT_FIRST)}>
        <Icon name="alert" size={20} tone="danger" />
        <View className="flex-1">
          <Text variant="label" tone="danger" numberOfLines={2}>
            {headline}
          </Text>
          <Text variant="small" numberOfLines={2}>
            {t('conflicts.seats.next', {
              day: capitalised(formatShortDay(next.second.start)),
              first: next.first.title,
              second: next.second.title,
            })}
          </Text>
        </View>
        <Icon name="chevron-right" tone="danger" />
      </Touchable>
      {listed > 0 && (
        <Dialog
          title={headline}
          message={t('conflicts.seats.hint')}
          dismissLabel={t('common.close')}
          onDismiss={() => setListed(0)}>
          <View role="list" className="gap-2">
            {clashes.slice(0, listed).map((clash) => (
              <SeatClash key={clash.first.id + clash.second.id} clash={clash} />
            ))}
          </View>
          {clashes.length > listed && (
            <PillButton
              label={t('conflicts.seats.showMore')}
              icon="chevron-down"
              className="self-start"
              onPress={() => setListed(listed * 4)}
            />
          )}
        </Dialog>
      )}
    </View>
  );
}
