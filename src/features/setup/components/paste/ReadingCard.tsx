import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PillButton } from '@/components/PillButton';
import { Text } from '@/components/Text';

import type { PastedList } from '../../hooks/usePastedList';

/** How the text was read, and the one tap that reads it the other way round. */
export function ReadingCard({ list }: { list: PastedList }): ReactNode {
  const { t } = useTranslation();
  const { form, ignoredColumns } = list.parsed;
  const { swapped, layout, renamed, confirmed, kept = [] } = list.answers;
  const corrected =
    Boolean(layout) || Object.keys({ ...renamed, ...confirmed }).length + kept.length > 0;
  const swap = form === 'people' || form === 'commissions' ? form : 'both';

  return (
    <View className="gap-0.5 rounded-card bg-primary-soft px-4 pb-1.5 pt-3">
      <Text role="status" variant="strong">
        {t(`setup.paste.forms.${form}`)}
      </Text>
      {ignoredColumns.length > 0 && (
        <Text variant="small" tone="muted">
          {t('setup.paste.ignored', {
            count: ignoredColumns.length,
            names: ignoredColumns.join(', '),
          })}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-x-2">
        <PillButton
          icon="swap-horizontal"
          label={t(`setup.paste.swap.${swap}`)}
          onPress={() => list.answer({ swapped: !swapped })}
        />
        {corrected && (
          <PillButton icon="undo" label={t('setup.paste.undo')} onPress={list.forgetAnswers} />
        )}
      </View>
    </View>
  );
}
