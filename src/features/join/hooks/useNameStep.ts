import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useOffline } from '@/stores/connection';
import { type Session, sessionOf } from '@/stores/sessions';

import type { NameChoice } from '../types';
import { provisionalName } from '../utils';
import { useRecoverName } from './useRecoverName';
import { useTakeName } from './useTakeName';
import { useUndoName } from './useUndoName';

export interface NameStep {
  /** The choice that the server has yet to answer. */
  pending: NameChoice | null;
  choose(choice: NameChoice, onError: (error: Error) => void): void;
}

/**
 * Pick Name moves on as soon as the device holds a name: by a tap, from a lost answer or from
 * another tab. Coming back to it, by whichever Back, lets go of that name.
 */
export function useNameStep(session: Session): NameStep {
  const { projectId, memberId } = session;
  const navigation = useNavigation();
  const focused = useIsFocused();
  const offline = useOffline();
  const take = useTakeName(session);
  const undo = useUndoName(projectId);
  const recover = useRecoverName(projectId);
  const regretted = useRef<string | null>(null);

  useEffect(() => {
    if (focused) regretted.current = provisionalName(sessionOf(projectId));
  }, [focused, projectId]);

  const catchUp = useEffectEvent(() => {
    const id = regretted.current;
    if (id) undo.mutate({ id, added: take.variables?.id === id && take.variables.how === 'add' });
    else recover.mutate();
  });
  useEffect(() => {
    if (focused && !offline) catchUp();
  }, [focused, offline]);

  useEffect(() => {
    if (memberId === null) regretted.current = null;
    else if (focused && !take.isPending && memberId !== regretted.current)
      navigation.navigate('PickCommissions');
  }, [navigation, focused, memberId, take.isPending]);

  return {
    pending: take.isPending ? take.variables : null,
    choose(choice, onError) {
      if (take.isPending) return;
      if (choice.id === regretted.current) regretted.current = null;
      take.mutate(choice, { onError });
    },
  };
}
