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

/** Adds a name on each Enter. It is multiline so that a pasted list keeps its line breaks. */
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
  // Going offline must not disable the field while the user is typing.
  const isDisabled = useOffline() && !focused && text === '';
  const backgroundColor = isDisabled ? palette.page : palette.card;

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
          readOnly={isDisabled}
          value={text}
          onChangeText={entry.change}
          onSubmitEditing={entry.submit}
          onFocus={() => setFocused(!isDisabled)}
          onBlur={() => setFocused(false)}
          className="rounded-xl border py-3.5 pl-4 pr-12 text-body text-ink placeholder:text-muted web:overflow-hidden web:whitespace-pre"
          style={{
            borderColor: error ? palette.danger : palette.outline,
            backgroundColor,
          }}
        />
        {/* Opaque, because a browser draws overflowing text in the padding of the input. */}
        <View
          className="absolute inset-y-0.5 right-0.5 justify-center rounded-xl"
          style={{ backgroundColor }}>
          <IconButton
            icon="keyboard-return"
            label={t(`setup.enter.${role}`)}
            tone={text === '' ? 'muted' : 'primary'}
            disabled={isDisabled}
            onPress={() => entry.submit() && input.current?.focus()}
          />
        </View>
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
