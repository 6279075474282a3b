import { yupResolver } from '@hookform/resolvers/yup';
import { type ProjectInput, projectSchema } from '@quorate/core';
import { type ReactNode, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/routes';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { UnsavedGuard } from '@/components/UnsavedGuard';
import { WriteNotice } from '@/components/WriteNotice';
import { useOffline } from '@/stores/connection';

import { useCreateProject } from '../hooks/useCreateProject';

export function CreateProjectScreen({ navigation }: ScreenProps<'CreateProject'>): ReactNode {
  const { t } = useTranslation();
  const offline = useOffline();
  const create = useCreateProject();
  const { control, handleSubmit, setFocus, formState } = useForm<ProjectInput>({
    resolver: yupResolver(projectSchema),
    defaultValues: { name: '', firstName: '' },
  });
  const busy = create.isPending || create.isSuccess;
  const submit = handleSubmit((input) => {
    if (!busy && !offline) create.mutate(input);
  });

  useEffect(() => {
    if (create.isSuccess) navigation.replace('ProjectSetup');
  }, [navigation, create.isSuccess]);

  return (
    <Screen
      title={t('join.create.title')}
      subtitle={t('join.create.subtitle')}
      offlineBanner={false}
      footer={
        <>
          <WriteNotice error={create.error} />
          <Button label={t('join.create.submit')} busy={busy} disabled={offline} onPress={submit} />
        </>
      }>
      <FormField
        control={control}
        name="name"
        label={t('join.create.name')}
        placeholder={t('join.create.nameExample')}
        autoFocus
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('firstName')}
      />
      <FormField
        control={control}
        name="firstName"
        label={t('join.firstName')}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <Text variant="small" tone="muted" className="px-1">
        {t('join.create.next')}
      </Text>
      <UnsavedGuard active={formState.isDirty && !create.isSuccess} />
    </Screen>
  );
}
