import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getTextSize } from '@/theme/fontScale';
import { usePalette } from '@/theme/usePalette';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputContext } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { ink, muted } = usePalette();
  const Input = useContext(InputContext);
  return (
    <View className="justify-center rounded-full bg-primary-soft">
      <View pointerEvents="none" className="absolute left-4">
        <Icon name="magnify" />
      </View>
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={{
          minHeight: 48,
          paddingLeft: 48,
          paddingRight: value === '' ? 12 : 48,
          borderRadius: 24,
          fontSize: getTextSize('body').fontSize,
          color: ink,
        }}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label={t('common.clear')}
          className="absolute right-1"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
