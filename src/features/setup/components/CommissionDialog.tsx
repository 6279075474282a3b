import { yupResolver } from '@hookform/resolvers/yup';
import { type Commission, type CommissionInput, commissionSchema, nextColour } from '@quorate/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormField } from '@/components/FormField';
import { useOffline } from '@/stores/connection';

import { useSaveCommission } from '../hooks/useRosterEdits';
import { useShownRoster } from '../hooks/useShownRoster';
import { nameRule, namesIn } from '../names';
import { ColourChoice } from './ColourChoice';
import { DeleteCommissionDialog } from './DeleteCommissionDialog';
import { DialogAction } from './DialogAction';
import { FormDialog } from './FormDialog';

interface CommissionDialogProps {
  /** Left out for a new one, which leads on to its checklist. */
  commission?: Commission;
  offerMembers?: boolean;
  onClose: () => void;
  onDeleted?: () => void;
}

/** Names and colours a commission, or leads to deleting it. */
export function CommissionDialog({
  commission,
  offerMembers,
  onClose,
  onDeleted,
}: CommissionDialogProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const roster = useShownRoster();
  const offline = useOffline();
  const write = useSaveCommission(commission);
  const [deleting, setDeleting] = useState(false);
  const taken = namesIn(roster, commission?.id).commissions;
  const { control, handleSubmit, trigger, formState } = useForm<CommissionInput>({
    mode: 'onChange',
    // A field left alone follows other people's edits, so that a new colour undoes no new name.
    values: {
      name: commission?.name ?? '',
      colour: commission?.colour ?? nextColour(roster.commissions.map(({ colour }) => colour)),
    },
    resetOptions: { keepDirtyValues: true },
    resolver: yupResolver(commissionSchema.shape({ name: nameRule('commission', taken) })),
  });
  const changed = Object.keys(formState.dirtyFields).length > 0;

  function save(thenMembers = !commission): void {
    const finish = ({ id }: Commission): void => {
      onClose();
      if (thenMembers) navigation.navigate('CommissionSeats', { commissionId: id });
    };
    void handleSubmit((input) => {
      if (commission && !changed) finish(commission);
      else if (!offline) write.mutate(input, { onSuccess: finish, onError: () => trigger() });
    })();
  }

  if (commission && deleting)
    return (
      <DeleteCommissionDialog
        commission={commission}
        onDeleted={onDeleted}
        onDismiss={() => setDeleting(false)}
      />
    );
  return (
    <FormDialog
      title={t(commission ? 'commissions.edit' : 'commissions.new')}
      changed={changed}
      write={write}
      onSave={save}
      onClose={onClose}>
      <FormField
        control={control}
        name="name"
        label={t('setup.name.commission')}
        autoFocus={!commission}
        autoComplete="off"
        onSubmitEditing={() => save()}
      />
      <Controller
        control={control}
        name="colour"
        render={({ field }) => <ColourChoice value={field.value} onChange={field.onChange} />}
      />
      {commission && (
        <View>
          {offerMembers && (
            <DialogAction
              icon="format-list-checks"
              tone="primary"
              label={t('commissions.chooseMembers')}
              onPress={() => save(true)}
            />
          )}
          <DialogAction
            icon="trash-can-outline"
            tone="danger"
            label={t('commissions.delete.action')}
            onPress={() => setDeleting(true)}
          />
        </View>
      )}
    </FormDialog>
  );
}
