import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { PillButton } from '@/components/PillButton';
import { Text } from '@/components/Text';
import { formatNames } from '@/i18n/format';
import { explainError } from '@/i18n/messages';
import { failedWith } from '@/services/api/ApiError';

import { usePendingChanges } from '../hooks/usePendingChanges';
import type { PendingChange } from '../types';

function nameOf(change: PendingChange): string[] {
  if (change.kind === 'seat') return [];
  return [change.kind === 'member' ? change.member.firstName : change.commission.name];
}

/** What was not saved and why. It stays on the screen until it is sent again or discarded. */
export function FailedChanges(): ReactNode {
  const { t } = useTranslation();
  const { changes, retry, discard } = usePendingChanges();
  const failed = changes.filter(({ state }) => state === 'failed');
  if (failed.length === 0) return null;

  const names = failed.flatMap(nameOf);
  const ticks = failed.length - names.length;
  const what = [formatNames(names, 4), ticks > 0 && t('setup.failed.ticks', { count: ticks })];

  // Ticks fail along with the name that they are on, whose reason is then the one to give.
  const reasons = failed
    .filter(({ kind }) => names.length === 0 || kind !== 'seat')
    .map((change) =>
      change.kind !== 'seat' && failedWith(change.error, 'name_exists')
        ? t(`setup.taken.${change.kind}`, { name: nameOf(change)[0] })
        : explainError(change.error)
    );

  return (
    <Banner
      tone="danger"
      text={t('setup.failed.title', { what: what.filter(Boolean).join(' · ') })}>
      <Text variant="small">{[...new Set(reasons)].slice(0, 2).join(' ')}</Text>
      <View className="flex-row flex-wrap gap-x-2">
        <PillButton icon="refresh" label={t('common.tryAgain')} onPress={retry} />
        <PillButton label={t('common.unsaved.discard')} onPress={discard} />
      </View>
    </Banner>
  );
}
