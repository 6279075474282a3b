import { type Poll, type Slot } from '@quorate/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Row } from '@/components/Row';
import { useProject } from '@/features/project/hooks/useProject';
import { useOffline } from '@/stores/connection';

import { describeBookings, talliesOf } from '../utils';

/** Opens the meeting editor on a closed date poll's winning slot. In a tie the user chooses. */
export function WinnerButton({ poll }: { poll: Poll }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offline = useOffline();
  const [choosing, setChoosing] = useState(false);
  const winners = talliesOf(useProject(), poll).filter(({ leads }) => leads);

  function schedule(slot?: Slot | null): void {
    setChoosing(false);
    navigation.navigate('MeetingEditor', { pollId: poll.id, ...slot });
  }

  return (
    <>
      <Button
        icon="calendar-plus"
        label={t('polls.fromWinner')}
        disabled={offline}
        onPress={() => (winners.length > 1 ? setChoosing(true) : schedule(winners[0]?.slot))}
      />
      {choosing && (
        <Dialog
          title={t('polls.tieBreak.title')}
          message={t('polls.tieBreak.message')}
          onDismiss={() => setChoosing(false)}>
          <View className="-mx-4">
            {winners.map(({ id, label, slot, booked }) => (
              <Row
                key={id}
                title={label}
                detail={describeBookings(booked)}
                onPress={() => schedule(slot)}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}
