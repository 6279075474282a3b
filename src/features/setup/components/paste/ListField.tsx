import { getStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/RowCard';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { say } from '@/stores/snackbar';

const EXAMPLES = ['byCommission', 'byPerson', 'sheet'] as const;

/** Where the list goes, with examples for as long as it is empty. */
export function ListField({
  text,
  onChange,
}: {
  text: string;
  onChange: (text: string) => void;
}): ReactNode {
  const { t } = useTranslation();

  async function pasteFromClipboard(): Promise<void> {
    const copied = await getStringAsync().catch(() => '');
    if (copied.trim() === '') say(t('setup.paste.noClipboard'));
    else onChange(copied);
  }

  return (
    <>
      {/* Not Paper's field, whose label a scrolling text would run through. */}
      <TextInput
        multiline
        aria-label={t('setup.paste.field')}
        placeholder={t('setup.paste.placeholder')}
        textAlignVertical="top"
        // On a phone the keyboard would only hide the button and the preview.
        autoFocus={Platform.OS === 'web'}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        value={text}
        onChangeText={onChange}
        className="h-32 rounded-xl border border-outline bg-card px-4 py-3 text-body text-ink placeholder:text-muted"
      />
      {text.trim() === '' && (
        <>
          <Button
            kind="outline"
            icon="content-paste"
            label={t('setup.paste.fromClipboard')}
            onPress={pasteFromClipboard}
          />
          <SectionTitle title={t('setup.paste.examplesTitle')} />
          <RowCard>
            {EXAMPLES.map((example) => (
              <View key={example} className="gap-0.5 px-4 py-3">
                <Text variant="label">{t(`setup.paste.examples.${example}.title`)}</Text>
                <Text variant="small" tone="muted">
                  {t(`setup.paste.examples.${example}.text`)}
                </Text>
              </View>
            ))}
          </RowCard>
        </>
      )}
    </>
  );
}
