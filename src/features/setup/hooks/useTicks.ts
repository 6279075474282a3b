import type { Membership } from '@quorate/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { seatKey } from '../changes';
import { usePendingChanges } from './usePendingChanges';

export type Tick = (seats: Membership[], seated: boolean) => void;

interface Ticks {
  tick: Tick;
  /** The seats ticked on this screen and still ticked, the latest first. */
  ticked: Membership[];
  forget: () => void;
}

let imported: Membership[] = [];

/** Has the screen under "Paste a list" take these seats for ticked, and so tell of their clashes. */
export function handOverSeats(seats: Membership[]): void {
  imported = seats;
}

export function useTicks(): Ticks {
  const { add } = usePendingChanges();
  const [ticked, setTicked] = useState<Membership[]>([]);
  const tick = useCallback<Tick>(
    (seats, seated) => {
      add(seats.map((seat) => ({ kind: 'seat', seat, seated })));
      const keys = new Set(seats.map(seatKey));
      setTicked((earlier) => [
        ...(seated ? seats : []),
        ...earlier.filter((seat) => !keys.has(seatKey(seat))),
      ]);
    },
    [add]
  );
  useFocusEffect(
    useCallback(() => {
      if (imported.length > 0) setTicked(imported);
      imported = [];
    }, [])
  );
  return { tick, ticked, forget: () => setTicked([]) };
}
