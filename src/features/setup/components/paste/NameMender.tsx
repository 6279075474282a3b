import { lengthOf, LIMITS, type NameRole, tidyLine } from '@quorate/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PillButton } from '@/components/PillButton';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';

import { judgeName } from '../../names';

const LENGTHS = { member: LIMITS.firstName, commission: LIMITS.commissionName };

interface NameMenderProps {
  role: NameRole;
  name: string;
  label?: string;
  /** Names that it may not become, since the two would then be merged. */
  taken: readonly string[];
  /** An empty name is left out. */
  onMend: (name: string) => void;
}

/** A field that respells a name of the list. */
export function NameMender({ role, name, label, taken, onMend }: NameMenderProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(name);
  const [tried, setTried] = useState(false);
  const spelling = tidyLine(text);
  const error = judgeName(role, spelling, taken);
  const mend = (): void => (error ? setTried(true) : onMend(spelling));

  return (
    <View>
      <TextField
        label={label ?? t(`setup.name.${role}`)}
        // All of a long name must be in view, to choose what to cut.
        {...(lengthOf(name) > LENGTHS[role] && { multiline: true, numberOfLines: 3 })}
        blurOnSubmit
        autoComplete="off"
        autoCorrect={false}
        value={text}
        error={tried ? error : null}
        onChangeText={setText}
        onSubmitEditing={mend}
      />
      <View className="mt-1 flex-row flex-wrap items-center gap-x-2">
        <PillButton icon="check" label={t('setup.paste.useName')} onPress={mend} />
        <PillButton label={t('setup.paste.leaveOut')} onPress={() => onMend('')} />
        <Text
          variant="small"
          tone={lengthOf(spelling) > LENGTHS[role] ? 'danger' : 'muted'}
          className="grow text-right">
          {`${lengthOf(spelling)}/${LENGTHS[role]}`}
        </Text>
      </View>
    </View>
  );
}
