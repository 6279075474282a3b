import type { Conflict } from '@quorate/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

import { BookedSheet } from './BookedSheet';

interface SeeEverybodyProps {
  conflicts: readonly Conflict[];
  day: string;
}

/** The row that ends a shortened list of conflicts, and opens all of it. */
export function SeeEverybody({ conflicts, day }: SeeEverybodyProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        className="min-h-12 flex-row items-center justify-between px-4"
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}>
        <Text variant="label" tone="primary" className="shrink">
          {t('conflicts.panel.seeAll', { count: conflicts.length })}
        </Text>
        <Icon name="chevron-right" tone="primary" />
      </Touchable>
      {open && <BookedSheet conflicts={conflicts} day={day} onDismiss={() => setOpen(false)} />}
    </>
  );
}
