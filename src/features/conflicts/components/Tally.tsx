import type { Conflict } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatNames } from '@/i18n/format';

const LOOKS = {
  waiting: { name: 'account-clock-outline', tone: 'muted' },
  nobody: { name: 'account-outline', tone: 'muted' },
  booked: { name: 'alert-circle', tone: 'danger' },
  clear: { name: 'check-circle', tone: 'free' },
} as const;

interface TallyProps {
  /** Null until a commission and a valid time are chosen. */
  invited: ReadonlySet<string> | null;
  conflicts: readonly Conflict[];
  absentIds: readonly string[];
}

function stateOf({ invited, conflicts }: TallyProps): keyof typeof LOOKS {
  if (!invited) return 'waiting';
  if (conflicts.length > 0) return 'booked';
  return invited.size === 0 ? 'nobody' : 'clear';
}

/** The panel's headline, "2 already booked" and "7 of 9 free", which screen readers hear change. */
export function Tally(props: TallyProps): ReactNode {
  const { t } = useTranslation();
  const { invited, conflicts, absentIds } = props;
  const state = stateOf(props);
  const missing = new Set([...conflicts.map(({ memberId }) => memberId), ...absentIds]);
  // The server may know of a member whom the snapshot does not hold yet.
  const total = new Set([...(invited ?? []), ...missing]).size;
  const headline = t(`conflicts.panel.${state}`, { count: conflicts.length });
  const free = total > 0 && t('conflicts.panel.free', { count: total - missing.size, total });
  const names = formatNames(
    conflicts.map(({ firstName }) => firstName),
    3
  );
  useAnnouncement(invited && [headline, names, free].filter(Boolean).join('. '));

  return (
    <View accessible role="status" className="flex-row items-center gap-2 px-4 py-3">
      <Icon {...LOOKS[state]} size={24} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant={free ? 'strong' : 'small'} tone={free ? 'ink' : 'muted'} className="shrink">
          {headline}
        </Text>
        {free && (
          <Text variant="small" tone="muted">
            {free}
          </Text>
        )}
      </View>
    </View>
  );
}
