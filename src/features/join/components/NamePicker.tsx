import { type Member, searchByName } from '@quorate/core';
import { useFocusEffect } from '@react-navigation/native';
import { clsx } from 'clsx';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { COLUMN } from '@/components/column';
import { EmptyState } from '@/components/EmptyState';
import { PinnedArea } from '@/components/PinnedArea';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Spinner } from '@/components/Spinner';
import { habits } from '@/i18n/habits';
import { explainError } from '@/i18n/messages';
import { failedWith } from '@/services/api/ApiError';
import { useOffline } from '@/stores/connection';
import type { Session } from '@/stores/sessions';
import { say } from '@/stores/snackbar';

import { useNameStep } from '../hooks/useNameStep';
import { useRoster } from '../hooks/useRoster';
import { listNames } from '../utils';
import { AddMeDialog } from './AddMeDialog';
import { NameList } from './NameList';
import { OfflineNotice } from './OfflineNotice';
import { TakeOverDialog } from './TakeOverDialog';

type DialogState = { type: 'newName' } | { type: 'nameInUse' | 'lostRace'; member: Member };

export function NamePicker({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const offline = useOffline();
  const { data: roster, errorUpdateCount, refetch } = useRoster(session);
  const isAwaitingRoster = !roster && !offline;
  const step = useNameStep(session);
  const [query, setQuery] = useState('');
  const [dialog, setDialog] = useState<DialogState | null>(null);
  const closeDialog = useCallback(() => setDialog(null), []);
  useFocusEffect(useCallback(() => closeDialog, [closeDialog]));

  const names = useMemo(
    () => (roster ? listNames(roster, session.memberId, habits.language) : []),
    [roster, session.memberId]
  );
  const matchingNames = useMemo(
    () => searchByName(names, ({ firstName }) => firstName, query),
    [names, query]
  );

  function claimName(member: Member): void {
    setDialog(member.claimed ? { type: 'nameInUse', member } : null);
    if (member.claimed) return;
    step.choose({ ...member, how: 'claim' }, (error) => {
      if (failedWith(error, 'name_in_use')) setDialog({ type: 'lostRace', member });
      else if (failedWith(error, 'not_found')) say(t('join.name.gone', { name: member.firstName }));
      else say(explainError(error));
    });
  }

  return (
    <Screen
      title={t('join.name.title')}
      subtitle={t('join.step', { project: session.projectName, step: 1 })}
      scroll={!roster}
      offlineBanner={false}
      footer={
        <Button
          kind="outline"
          icon="account-plus-outline"
          label={t('join.name.notListed')}
          disabled={offline || !roster}
          onPress={() => setDialog({ type: 'newName' })}
        />
      }>
      {roster ? (
        <>
          <View className={clsx(COLUMN, 'gap-3 pb-3 pt-2')}>
            <PinnedArea>
              <OfflineNotice />
            </PinnedArea>
            <SearchField
              label={t('join.name.search', { count: names.length })}
              value={query}
              onChange={setQuery}
            />
          </View>
          <NameList
            names={matchingNames}
            busyId={step.pending?.id}
            disabled={offline}
            onPick={claimName}
          />
        </>
      ) : (
        <OfflineNotice />
      )}
      {isAwaitingRoster && errorUpdateCount === 0 && <Spinner />}
      {isAwaitingRoster && errorUpdateCount > 0 && (
        <EmptyState icon="cloud-alert" title={t('join.name.loadFailed')}>
          <Button label={t('common.tryAgain')} onPress={() => void refetch()} />
        </EmptyState>
      )}
      {dialog?.type === 'newName' ? (
        <AddMeDialog
          step={step}
          names={names}
          draft={query}
          onPick={claimName}
          onDismiss={closeDialog}
        />
      ) : (
        dialog && (
          <TakeOverDialog
            step={step}
            member={dialog.member}
            justTaken={dialog.type === 'lostRace'}
            onDismiss={closeDialog}
          />
        )
      )}
    </Screen>
  );
}
