import type { MeetingSummary } from '@quorate/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { capitalised, formatSlot } from '@/i18n/format';

/** Shows the title and time of the meeting that a dialog or sheet acts on. */
export function MeetingSummaryBox({ meeting }: { meeting: MeetingSummary }): ReactNode {
  return (
    <View className="rounded-xl bg-page px-3 py-2.5">
      <Text variant="strong">{meeting.title}</Text>
      <Text variant="small" tone="muted">
        {capitalised(formatSlot(meeting))}
      </Text>
    </View>
  );
}
