import { yupResolver } from '@hookform/resolvers/yup';
import { type Member, type MemberInput, memberSchema, sameName, tidyLine } from '@quorate/core';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/FormField';
import { PillButton } from '@/components/PillButton';
import { WriteDialog } from '@/components/WriteDialog';
import { capitalised } from '@/i18n/format';
import { failedWith } from '@/services/api/ApiError';
import { newId } from '@/services/ids';

import type { NameStep } from '../hooks/useNameStep';

interface AddMeDialogProps {
  step: NameStep;
  names: readonly Member[];
  /** What was searched for in vain. */
  draft: string;
  onPick: (member: Member) => void;
  onDismiss: () => void;
}

export function AddMeDialog({
  step,
  names,
  draft,
  onPick,
  onDismiss,
}: AddMeDialogProps): ReactNode {
  const { t } = useTranslation();
  const [id] = useState(newId);
  const [failure, setFailure] = useState<Error | null>(null);
  const { control, handleSubmit, setError, formState } = useForm<MemberInput>({
    resolver: yupResolver(memberSchema),
    defaultValues: { firstName: capitalised(tidyLine(draft)) },
  });
  const typed = useWatch({ control, name: 'firstName' });
  const namesake =
    formState.errors.firstName && names.find(({ firstName }) => sameName(firstName, typed));

  const submit = handleSubmit(({ firstName }) => {
    setFailure(null);
    step.choose({ id, firstName, how: 'add' }, (error) => {
      if (!failedWith(error, 'name_exists')) return setFailure(error);
      const listed = names.find((member) => sameName(member.firstName, firstName));
      const message = t('join.name.exists', { name: listed?.firstName ?? tidyLine(firstName) });
      setError('firstName', { message }, { shouldFocus: true });
    });
  });

  return (
    <WriteDialog
      title={t('join.name.addTitle')}
      message={t('join.name.addMessage')}
      write={{ isPending: step.pending !== null, error: failure }}
      confirm={{
        label: t('join.name.add'),
        onPress: submit,
      }}
      onDismiss={onDismiss}>
      <FormField
        control={control}
        name="firstName"
        label={t('join.firstName')}
        autoFocus
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      {namesake && (
        <PillButton
          icon="account-check-outline"
          label={t('join.name.iAm', { name: namesake.firstName })}
          className="self-start"
          onPress={() => onPick(namesake)}
        />
      )}
    </WriteDialog>
  );
}
