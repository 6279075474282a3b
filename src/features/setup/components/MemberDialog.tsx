import { yupResolver } from '@hookform/resolvers/yup';
import { type Member, type MemberInput, memberSchema } from '@quorate/core';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/FormField';
import { Text } from '@/components/Text';
import { useProject } from '@/features/project/hooks/useProject';
import { useOffline } from '@/stores/connection';

import { useRenameMember } from '../hooks/useRosterEdits';
import { useShownRoster } from '../hooks/useShownRoster';
import { nameRule, namesIn } from '../names';
import { DeleteMemberDialog } from './DeleteMemberDialog';
import { DialogAction } from './DialogAction';
import { FormDialog } from './FormDialog';

interface MemberDialogProps {
  member: Member;
  title?: string;
  renameOnly?: boolean;
  onClose: () => void;
}

/** Renames a member, or leads to deleting them. */
export function MemberDialog({ member, title, renameOnly, onClose }: MemberDialogProps): ReactNode {
  const { t } = useTranslation();
  const { creatorMemberId } = useProject().snapshot.project;
  const taken = namesIn(useShownRoster(), member.id).members;
  const offline = useOffline();
  const rename = useRenameMember(member.id);
  const [deleting, setDeleting] = useState(false);
  const { control, handleSubmit, trigger, formState } = useForm<MemberInput>({
    mode: 'onChange',
    defaultValues: { firstName: member.firstName },
    resolver: yupResolver(memberSchema.shape({ firstName: nameRule('member', taken) })),
  });
  const { isDirty } = formState;
  const save = handleSubmit(({ firstName }) => {
    if (!isDirty) onClose();
    else if (!offline) rename.mutate(firstName, { onSuccess: onClose, onError: () => trigger() });
  });

  if (deleting) return <DeleteMemberDialog member={member} onDismiss={() => setDeleting(false)} />;
  return (
    <FormDialog
      title={title ?? t('setup.member.title')}
      changed={isDirty}
      write={rename}
      onSave={save}
      onClose={onClose}>
      <FormField
        control={control}
        name="firstName"
        label={t('setup.name.member')}
        autoFocus={renameOnly}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={() => save()}
      />
      {renameOnly ? null : member.id === creatorMemberId ? (
        <Text variant="small" tone="muted">
          {t('setup.member.creator', { name: member.firstName })}
        </Text>
      ) : (
        <DialogAction
          icon="trash-can-outline"
          tone="danger"
          label={t('setup.member.delete')}
          onPress={() => setDeleting(true)}
        />
      )}
    </FormDialog>
  );
}
