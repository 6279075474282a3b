import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useOffline } from '@/stores/connection';

import type { NameEntry } from '../hooks/useNameEntry';
import { useShownRoster } from '../hooks/useShownRoster';
import { AddField } from './AddField';
import { CommissionChips } from './CommissionChips';
import { ShortcutCard } from './ShortcutCard';

const SIDE_BY_SIDE_FROM = 1000;

interface AddingAreaProps {
  newMember: NameEntry;
  newCommission: NameEntry;
  onOpenCommission: (commissionId: string) => void;
}

/** The three ways to add, above the grid. On a phone the commissions' field waits behind a chip. */
export function AddingArea({
  newMember,
  newCommission,
  onOpenCommission,
}: AddingAreaProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offline = useOffline();
  const wide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM;
  const [beganEmpty] = useState(useShownRoster().commissions.length === 0);
  const [asked, setAsked] = useState(false);
  const inUse = newCommission.text !== '' || newCommission.feedback !== null;
  const fieldShows = wide || beganEmpty || asked || inUse;

  const paste = (
    <ShortcutCard
      icon="content-paste"
      title={t('setup.paste.title')}
      detail={t('setup.paste.sources')}
      disabled={offline}
      onPress={() => navigation.navigate('PasteRoster')}
    />
  );
  const chips = (
    <CommissionChips
      showAll={inUse}
      onOpen={onOpenCommission}
      onAdd={fieldShows ? undefined : () => setAsked(true)}
    />
  );

  return wide ? (
    <View className="gap-1 pb-1 pt-2">
      <View className="flex-row gap-4">
        <View className="flex-1">{paste}</View>
        {[newCommission, newMember].map((entry) => (
          <View key={entry.role} className="flex-1 pt-2">
            <AddField entry={entry} />
          </View>
        ))}
      </View>
      {chips}
    </View>
  ) : (
    <View className="pb-1 pt-2">
      <View className={fieldShows ? 'mb-4' : 'mb-2'}>{paste}</View>
      {fieldShows && <AddField entry={newCommission} autoFocus={asked} />}
      {chips}
      <AddField entry={newMember} />
    </View>
  );
}
