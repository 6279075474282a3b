import { CODE_LENGTH, type JoinCodeProblem, parseJoinCode } from '@quorate/core';
import { useEffect, useEffectEvent, useState } from 'react';

import { failedWith } from '@/services/api/ApiError';
import { useOffline } from '@/stores/connection';

import { useJoinProject } from './useJoinProject';

interface CodeEntry {
  text: string;
  /** What is wrong with the text, once that is worth saying. */
  problem: JoinCodeProblem | null;
  /** Why the code that the text holds did not lead anywhere. */
  error: Error | null;
  busy: boolean;
  /** True until a link's code has had its first answer. */
  followingLink: boolean;
  change(text: string): void;
  submit(): void;
}

/** The code field. It tries a code as soon as it holds one, and never the same one twice unasked. */
export function useCodeEntry(linked: string, onJoined: (projectId: string) => void): CodeEntry {
  const join = useJoinProject();
  const offline = useOffline();
  const [text, setText] = useState(linked);
  const [finished, setFinished] = useState(linked !== '');
  const { code, problem = null } = parseJoinCode(text);
  const [followingLink, setFollowingLink] = useState(code !== undefined);
  const error = join.variables === code ? join.error : null;

  function attempt(candidate: string | undefined): void {
    if (candidate)
      join.mutate(candidate, { onSuccess: onJoined, onError: () => setFollowingLink(false) });
  }

  const followLink = useEffectEvent(() => attempt(code));
  useEffect(() => followLink(), []);

  const retry = useEffectEvent(() => {
    if (failedWith(error, 'unreachable', 'unavailable')) attempt(code);
  });
  useEffect(() => {
    if (!offline) retry();
  }, [offline]);

  const stillTyping = !finished && (problem === 'empty' || problem === 'incomplete');
  return {
    text,
    problem: stillTyping ? null : problem,
    error,
    busy: join.isPending,
    followingLink,
    change(next) {
      const found = parseJoinCode(next).code;
      const invitation = next.length > 2 * CODE_LENGTH;
      setText(found && invitation ? found : next);
      setFinished(false);
      if (found !== join.variables || !(join.isPending || failedWith(join.error, 'not_found')))
        attempt(found);
    },
    submit() {
      setFinished(true);
      if (!join.isPending) attempt(code);
    },
  };
}
