import { type Member, searchByName } from '@quorate/core';
import { useFocusEffect } from '@react-navigation/native';
import { clsx } from 'clsx';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { COLUMN } from '@/components/column';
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

type Question = { about: 'newName' } | { about: 'nameInUse' | 'lostRace'; member: Member };

export function NamePicker({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const offline = useOffline();
  const { data: roster, error } = useRoster(session);
  const step = useNameStep(session);
  const [query, setQuery] = useState('');
  const [question, setQuestion] = useState<Question | null>(null);
  const close = useCallback(() => setQuestion(null), []);
  useFocusEffect(useCallback(() => close, [close]));

  const names = useMemo(
    () => (roster ? listNames(roster, session.memberId, habits.language) : []),
    [roster, session.memberId]
  );
  const found = useMemo(
    () => searchByName(names, ({ firstName }) => firstName, query),
    [names, query]
  );

  function pick(member: Member): void {
    setQuestion(member.claimed ? { about: 'nameInUse', member } : null);
    if (member.claimed) return;
    step.choose({ ...member, how: 'claim' }, (refusal) => {
      if (failedWith(refusal, 'name_in_use')) setQuestion({ about: 'lostRace', member });
      else if (failedWith(refusal, 'not_found'))
        say(t('join.name.gone', { name: member.firstName }));
      else say(explainError(refusal));
    });
  }

  return (
    <Screen
      title={t('join.name.title')}
      subtitle={t('join.step', { project: session.projectName, step: 1 })}
      scroll={false}
      offlineBanner={false}
      footer={
        <Button
          kind="outline"
          icon="account-plus-outline"
          label={t('join.name.notListed')}
          disabled={offline || !roster}
          onPress={() => setQuestion({ about: 'newName' })}
        />
      }>
      <View className={clsx(COLUMN, 'gap-3 pb-3 pt-2')}>
        <OfflineNotice />
        {error && !offline && !roster && <Banner tone="danger" text={explainError(error)} />}
        {roster && (
          <SearchField
            label={t('join.name.search', { count: names.length })}
            value={query}
            onChange={setQuery}
          />
        )}
      </View>
      {roster ? (
        <NameList names={found} busyId={step.pending?.id} disabled={offline} onPick={pick} />
      ) : (
        !offline && <Spinner />
      )}
      {question?.about === 'newName' ? (
        <AddMeDialog step={step} names={names} draft={query} onPick={pick} onDismiss={close} />
      ) : (
        question && (
          <TakeOverDialog
            step={step}
            member={question.member}
            justTaken={question.about === 'lostRace'}
            onDismiss={close}
          />
        )
      )}
    </Screen>
  );
}
