import { useCallback, useRef, useState } from 'react';

import type { LiveCheck } from '@/features/conflicts/types';
import { useProjectWrite } from '@/features/project/hooks/useProjectWrite';
import { failedWith } from '@/services/api/ApiError';

import { createSaver } from '../saver';
import { conflictsOf, rechecked } from '../submissions';
import type { Submission } from '../types';

/** What "Confirm anyway" asks about. It holds still, so that no conflict is acknowledged unseen. */
interface Question {
  submission: Submission;
  /** What the user had confirmed when the server found other conflicts. */
  refused?: Submission;
}

export interface MeetingSave {
  /** Saves at once, or asks first when there are conflicts. */
  confirm(submission: Submission): void;
  question: Question | null;
  accept(): void;
  decline(): void;
  busy: boolean;
  error: Error | null;
  /** The meeting to show, once the save is done. */
  savedId: string | null;
}

/** `onFailure` answers true when the form now explains the failure itself. */
export function useSaveMeeting(
  check: LiveCheck,
  onFailure: (error: Error) => boolean
): MeetingSave {
  const [saver] = useState(createSaver);
  const [question, setQuestion] = useState<Question | null>(null);
  const [error, setError] = useState<Error | null>(null);
  // A second tap can arrive before the render that shows the first.
  const underWay = useRef(false);
  const write = useProjectWrite(saver, {
    onError(failure, submission) {
      underWay.current = false;
      const explained = onFailure(failure);
      if (failedWith(failure, 'conflicts_changed')) {
        setQuestion({ submission: rechecked(submission, failure.details), refused: submission });
        return;
      }
      if (!explained) setError(failure);
      if (!failedWith(failure, 'unreachable', 'unavailable')) setQuestion(null);
    },
  });

  const decline = useCallback(() => {
    setQuestion(null);
    setError(null);
  }, []);

  function save(submission: Submission): void {
    if (underWay.current) return;
    underWay.current = true;
    setError(null);
    write.mutate(submission, { onError: check.adopt });
  }

  return {
    confirm: (submission) =>
      conflictsOf(submission).length > 0 ? setQuestion({ submission }) : save(submission),
    question: write.isSuccess ? null : question,
    accept: () => question && save(question.submission),
    decline,
    busy: write.isPending || write.isSuccess,
    error,
    savedId: write.isSuccess ? (write.variables.before[0] ?? write.variables.dates[0]).id : null,
  };
}
