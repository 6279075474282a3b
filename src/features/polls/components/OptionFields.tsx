import { LIMITS, POLL_KINDS } from '@quorate/core';
import type { ReactNode } from 'react';
import { Controller, useController, useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { FormField } from '@/components/FormField';
import { IconButton } from '@/components/IconButton';
import { PillButton } from '@/components/PillButton';
import { Segments } from '@/components/Segments';
import { SlotFields } from '@/components/SlotFields';
import { Text } from '@/components/Text';

import { optionAfter } from '../draft';
import type { PollDraft } from '../types';

const { min, max } = LIMITS.pollOptions;

/** The poll's kind, and its options as texts or as time slots. */
export function OptionFields(): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, formState } = useFormContext<PollDraft>();
  const { field: kind } = useController({ control, name: 'kind' });
  const { fields, append, remove } = useFieldArray({ control, name: 'options' });

  return (
    <>
      <Segments
        label={t('polls.editor.kind')}
        options={POLL_KINDS.map((value) => ({ value, label: t(`polls.editor.kinds.${value}`) }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      {fields.map(({ id }, position) => {
        const label = t('polls.editor.option', { number: position + 1 });
        const removal = fields.length > min && (
          <IconButton
            icon="close"
            label={t('polls.editor.removeOption', { number: position + 1 })}
            className="-mr-2"
            onPress={() => remove(position)}
          />
        );
        return kind.value === 'text' ? (
          <View key={id} className="flex-row">
            <View className="flex-1">
              <FormField control={control} name={`options.${position}.label`} label={label} />
            </View>
            <View className="pt-1.5">{removal}</View>
          </View>
        ) : (
          <View key={id} role="group" aria-label={label} className="-mt-2">
            <View className="min-h-11 flex-row items-center justify-between">
              <Text variant="label" tone="muted">
                {label}
              </Text>
              {removal}
            </View>
            <Controller
              control={control}
              name={`options.${position}.slot`}
              render={({ field }) => <SlotFields value={field.value} onChange={field.onChange} />}
            />
          </View>
        );
      })}
      <FieldError message={formState.errors.options?.message} />
      {fields.length < max ? (
        <PillButton
          icon="plus"
          label={t('polls.editor.addOption')}
          className="self-start"
          onPress={() =>
            append(optionAfter(getValues('options').at(-1)), { shouldFocus: kind.value === 'text' })
          }
        />
      ) : (
        <Text variant="small" tone="muted">
          {t('polls.editor.mostOptions', { max })}
        </Text>
      )}
    </>
  );
}
