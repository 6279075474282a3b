import type { Poll } from '@quorate/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Row } from '@/components/Row';
import { RowCard } from '@/components/RowCard';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { UnsavedGuard } from '@/components/UnsavedGuard';
import { WriteNotice } from '@/components/WriteNotice';
import { useProject } from '@/features/project/hooks/useProject';
import { useLeaveWhenDone } from '@/hooks/useLeaveWhenDone';
import { useOffline } from '@/stores/connection';

import { blankDraft, draftOfPoll, frozenParts, inputOfDraft } from '../draft';
import { usePollForm } from '../hooks/usePollForm';
import { useSavePoll } from '../hooks/useSavePoll';
import { labelOf } from '../utils';
import { AudienceFields } from './AudienceFields';
import { OptionFields } from './OptionFields';
import { VotingFields } from './VotingFields';

/** Edits `poll`, or else starts one. */
export function PollForm({ poll }: { poll?: Poll }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useProject();
  const offline = useOffline();
  const [draft] = useState(() => (poll ? draftOfPoll(project, poll) : blankDraft()));
  const form = usePollForm(draft, poll);
  const { isDirty, errors } = form.formState;
  const save = useSavePoll(poll?.id);
  const savedId = save.data?.id;
  const frozen = frozenParts(poll);

  // If the stack has no PollDetail, as for a new poll, `popTo` replaces the editor.
  useLeaveWhenDone(save.isSuccess, () =>
    navigation.dispatch(StackActions.popTo('PollDetail', { pollId: savedId }))
  );

  const submit = form.handleSubmit((values) => save.mutate(inputOfDraft(values, poll)));

  return (
    <Screen
      title={t(poll ? 'polls.edit' : 'polls.new')}
      exit="close"
      footer={
        <>
          {Object.keys(errors).length > 0 ? (
            <Text variant="small" tone="danger" className="text-center">
              {t('polls.editor.hasErrors')}
            </Text>
          ) : (
            <WriteNotice error={save.error} />
          )}
          <Button
            label={t(poll ? 'common.save' : 'polls.editor.create')}
            busy={save.isPending}
            disabled={offline}
            onPress={() => void submit()}
          />
        </>
      }>
      <UnsavedGuard active={isDirty && !savedId} />
      <FormProvider {...form}>
        <FormField control={form.control} name="question" label={t('polls.editor.question')} />
        <SectionTitle title={t('polls.editor.options')} />
        {frozen.options ? (
          <>
            <Banner tone="primary" icon="lock-outline" text={t('polls.editor.frozen')} />
            <RowCard>
              {frozen.options.map((option) => (
                <Row key={option.id} title={labelOf(option)} tone="muted" />
              ))}
            </RowCard>
          </>
        ) : (
          <OptionFields />
        )}
        <AudienceFields />
        <VotingFields staysMultiple={frozen.multiChoice === true} />
      </FormProvider>
    </Screen>
  );
}
