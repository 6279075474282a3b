import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextStyle, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { explainError } from '@/i18n/messages';
import { failedWith } from '@/services/api/ApiError';
import { useOffline } from '@/stores/connection';

import { useBlockCountdown } from '../hooks/useBlockCountdown';
import { useCodeEntry } from '../hooks/useCodeEntry';
import { formatCountdown } from '../utils';
import { OfflineNotice } from './OfflineNotice';
import { Scanner } from './Scanner';

const CODE_TYPE: TextStyle = {
  fontSize: 24,
  fontWeight: '700',
  letterSpacing: 3,
  // A phone's keyboard types the capitals itself.
  textTransform: Platform.OS === 'web' ? 'uppercase' : 'none',
};

interface CodeFormProps {
  /** What a join link holds in place of the code; empty when there was no link. */
  linked: string;
  onJoined: (projectId: string) => void;
}

export function CodeForm({ linked, onJoined }: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const entry = useCodeEntry(linked, onJoined);
  const offline = useOffline();
  const secondsLeft = useBlockCountdown();
  const blocked = secondsLeft > 0;
  const heading = { title: t('join.code.title'), subtitle: t('join.code.subtitle') };

  function complaint(): string | null {
    const { problem, error } = entry;
    if (problem) return t(`join.code.problems.${problem}`);
    if (failedWith(error, 'not_found')) return t('join.code.unknown');
    return !error || offline || failedWith(error, 'too_many_attempts') ? null : explainError(error);
  }

  if (entry.followingLink) {
    return (
      <Screen {...heading} offlineBanner={false}>
        <Spinner />
      </Screen>
    );
  }
  const error = complaint();
  return (
    <Screen
      {...heading}
      offlineBanner={false}
      footer={
        <Button
          label={t('join.code.submit')}
          busy={entry.busy}
          disabled={blocked || offline}
          onPress={entry.submit}
        />
      }>
      <OfflineNotice />
      {blocked && (
        <Banner tone="danger" icon="timer-sand" text={t('join.code.blocked')}>
          <Text role="timer" aria-live="off" variant="small" tone="danger">
            {t('join.code.countdown', { time: formatCountdown(secondsLeft) })}
          </Text>
        </Banner>
      )}
      <View className="gap-1">
        <TextField
          label={t('join.code.label')}
          value={entry.text}
          error={error}
          disabled={blocked}
          autoFocus={linked === ''}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          enterKeyHint="go"
          style={{ height: 68 }}
          contentStyle={CODE_TYPE}
          onChangeText={entry.change}
          onSubmitEditing={entry.submit}
        />
        {!error && !blocked && (
          <Text variant="small" tone="muted" className="px-1">
            {t('join.code.hint')}
          </Text>
        )}
      </View>
      {!blocked && (
        <>
          <View aria-hidden className="my-1 flex-row items-center gap-3">
            <View className="h-px flex-1 bg-line" />
            <Text variant="small" tone="muted">
              {t('join.code.or')}
            </Text>
            <View className="h-px flex-1 bg-line" />
          </View>
          <Scanner onCode={entry.change} />
        </>
      )}
    </Screen>
  );
}
