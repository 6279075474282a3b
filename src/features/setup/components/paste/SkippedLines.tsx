import type { SkipReason } from '@quorate/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PillButton } from '@/components/PillButton';
import { RowCard } from '@/components/RowCard';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';

import type { PastedList } from '../../hooks/usePastedList';

const FIRST_FEW = 3;
const EACH_TAP = 30;

/** Lines skipped on a guess, which the user can overrule. */
const GUESSES: SkipReason[] = ['title', 'mail', 'sentence', 'total'];

export function SkippedLines({ list }: { list: PastedList }): ReactNode {
  const { t } = useTranslation();
  const [most, setMost] = useState(FIRST_FEW);
  const { skipped } = list.parsed;
  if (skipped.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('setup.paste.skipped', { count: skipped.length })} />
      <RowCard>
        {skipped.slice(0, most).map(({ line, text, reason }) => (
          <View key={line} className="min-h-14 flex-row items-center gap-2 px-4 py-2">
            <View className="flex-1">
              <Text variant="small" numberOfLines={2}>
                {text}
              </Text>
              <Text variant="tiny" tone="muted">
                {`${t('setup.paste.line', { line })} · ${t(`setup.paste.reasons.${reason}`)}`}
              </Text>
            </View>
            {GUESSES.includes(reason) && !list.answers.kept?.includes(line) && (
              <PillButton
                label={t('setup.paste.read')}
                aria-label={t('setup.paste.readLine', { line })}
                onPress={() => list.answer({ kept: [line] })}
              />
            )}
          </View>
        ))}
        {skipped.length > most && (
          <PillButton
            icon="chevron-down"
            label={t('setup.more', { count: skipped.length - most })}
            className="mx-4 my-1 self-start"
            onPress={() => setMost(most + EACH_TAP)}
          />
        )}
      </RowCard>
    </>
  );
}
