import { type ReactNode, useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { FieldError } from '@/components/FieldError';
import { IconButton } from '@/components/IconButton';
import { PillButton } from '@/components/PillButton';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useOffline } from '@/stores/connection';
import { usePalette } from '@/theme/usePalette';

import type { NameEntry } from '../hooks/useNameEntry';

/** Type, Enter, type, Enter. It is multiline, since a single line flattens a pasted list. */
export function AddField({
  entry,
  autoFocus,
}: {
  entry: NameEntry;
  autoFocus?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const input = useRef<TextInput>(null);
  const errorId = useId();
  const [focused, setFocused] = useState(false);
  const { role, text, feedback } = entry;
  const error = feedback?.kind === 'error' ? feedback.text : null;
  // Android announces the live region below; iOS has no live regions.
  useAnnouncement(Platform.OS === 'ios' && feedback?.kind === 'added' ? feedback.text : null);
  // A line that drops must not take the field away from someone who is typing.
  const locked = useOffline() && !focused && text === '';

  return (
    <View className="gap-0.5">
      <View className="justify-center">
        <TextInput
          ref={input}
          multiline
          numberOfLines={Platform.OS === 'web' ? 1 : undefined}
          aria-label={t(`setup.add.${role}`)}
          aria-invalid={Boolean(error)}
          aria-describedby={error ? errorId : undefined}
          placeholder={t(`setup.add.${role}`)}
          autoFocus={autoFocus}
          autoCapitalize={role === 'member' ? 'words' : 'sentences'}
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="enter"
          submitBehavior="submit"
          readOnly={locked}
          value={text}
          onChangeText={entry.change}
          onSubmitEditing={entry.submit}
          onFocus={() => setFocused(!locked)}
          onBlur={() => setFocused(false)}
          className="rounded-xl border py-3.5 pl-4 pr-12 text-base leading-[1.375rem] text-ink placeholder:text-muted web:overflow-hidden web:whitespace-pre"
          style={{
            borderColor: error ? palette.danger : palette.outline,
            backgroundColor: locked ? palette.page : palette.card,
          }}
        />
        <IconButton
          icon="keyboard-return"
          label={t(`setup.enter.${role}`)}
          tone={text === '' ? 'muted' : 'primary'}
          disabled={locked}
          className="absolute right-1"
          onPress={() => entry.submit() && input.current?.focus()}
        />
      </View>
      <View className="min-h-5">
        <FieldError id={errorId} message={error} />
        <View aria-live="polite">
          {feedback?.kind === 'added' && (
            <Text variant="small" tone="muted" numberOfLines={1} className="px-1">
              {feedback.text}
            </Text>
          )}
        </View>
        {feedback?.kind === 'oneOrSeveral' && (
          <Banner text={t('setup.oneOrSeveral')}>
            <View className="flex-row flex-wrap gap-x-2">
              <PillButton label={t('setup.paste.one')} onPress={entry.addAsOne} />
              <PillButton label={t('setup.paste.several')} onPress={entry.readAsList} />
            </View>
          </Banner>
        )}
      </View>
    </View>
  );
}
