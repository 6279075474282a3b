import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { SoftCard } from '@/components/SoftCard';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatTime } from '@/i18n/format';
import { useFontScale } from '@/theme/fontScale';

import { openMeeting } from '../navigation';
import type { Agenda } from '../types';
import { describeWait } from '../wording';

const INSIDE = 'grow rounded-card px-3.5 py-3';

function NextMeeting({ agenda: { entries, now, across } }: { agenda: Agenda }): ReactNode {
  const { t } = useTranslation();
  const next = entries.find(
    ({ mine, to, meeting }) => mine && to > now && meeting.status === 'scheduled'
  );
  if (!next) {
    return (
      <View className={INSIDE}>
        <Text variant="tag" tone="muted">
          {t('agenda.next.title')}
        </Text>
        <Text variant="strong">{t('agenda.next.none')}</Text>
      </View>
    );
  }
  const { meeting, project, from } = next;
  return (
    <Touchable className={INSIDE} onPress={() => openMeeting(next)}>
      <Text variant="tag" tone={from <= now ? 'primary' : 'muted'}>
        {describeWait(next, now)}
      </Text>
      <Text variant="strong" numberOfLines={2}>
        {meeting.title}
      </Text>
      <Text variant="small" tone="muted" numberOfLines={2}>
        {[formatTime(from), meeting.location, across && project.snapshot.project.name]
          .filter(Boolean)
          .join(' · ')}
      </Text>
    </Touchable>
  );
}

/** The member's next meeting and conflict count. Both ignore the commission filter. */
export function Summary({
  agenda,
  onConflictsPress,
}: {
  agenda: Agenda;
  onConflictsPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const count = agenda.clashes.length;
  const tone = count > 0 ? 'danger' : 'muted';
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <SoftCard className="shrink grow-[3]" style={{ flexBasis: 160 * fontScale }}>
        <NextMeeting agenda={agenda} />
      </SoftCard>
      <SoftCard className="grow" style={{ flexBasis: 96 * fontScale }}>
        <Touchable
          aria-label={t('agenda.clashes.count', { count })}
          className={clsx(INSIDE, count > 0 ? 'bg-danger-soft' : 'bg-card')}
          onPress={onConflictsPress}>
          <Text variant="tag" tone={tone}>
            {t('agenda.clashes.title')}
          </Text>
          <View className="grow flex-row items-center justify-between">
            <Text variant="title" tone={count > 0 ? 'danger' : 'free'}>
              {count}
            </Text>
            <Icon name="chevron-right" tone={tone} />
          </View>
        </Touchable>
      </SoftCard>
    </View>
  );
}
