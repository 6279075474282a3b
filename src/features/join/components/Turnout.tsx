import type { Member } from '@quorate/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Initials } from '@/components/Initials';
import { Sheet } from '@/components/Sheet';
import { SoftCard } from '@/components/SoftCard';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

/** "21 of 33 joined", and who the others are. */
export function Turnout({ members }: { members: readonly Member[] }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const missing = members.filter(({ claimed }) => !claimed);
  const total = members.length;
  const count = total - missing.length;
  if (open && missing.length === 0) setOpen(false);

  return (
    <SoftCard className="px-4 pb-4 pt-1">
      <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-4">
        <Text variant="strong">{t('join.share.joined', { count, total })}</Text>
        {missing.length === 0 ? (
          <Icon name="check-circle" tone="primary" />
        ) : (
          <Touchable className="min-h-11 max-w-full justify-center" onPress={() => setOpen(true)}>
            <Text variant="label" tone="primary">
              {t('join.share.whoIsMissing')}
            </Text>
          </Touchable>
        )}
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-primary-soft">
        <View
          className="h-2 rounded-full bg-primary"
          style={{ width: `${(100 * count) / total}%` }}
        />
      </View>
      {open && (
        <Sheet
          title={t('join.share.missing', { count: missing.length })}
          onDismiss={() => setOpen(false)}>
          <View role="list" className="flex-row flex-wrap gap-2">
            {missing.map(({ id, firstName }) => (
              <View
                key={id}
                role="listitem"
                className="max-w-full flex-row items-center gap-2 rounded-3xl bg-page py-1 pl-1 pr-3">
                <Initials name={firstName} size={28} />
                <Text variant="label" className="shrink">
                  {firstName}
                </Text>
              </View>
            ))}
          </View>
        </Sheet>
      )}
    </SoftCard>
  );
}
