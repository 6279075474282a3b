import { type ReactNode, useState } from 'react';

import type { ScreenProps } from '@/app/routes';

import { usePoll } from '../hooks/usePoll';
import { MissingPoll } from './MissingPoll';
import { PollForm } from './PollForm';

function StoredPollForm({ pollId }: { pollId: string }): ReactNode {
  const { poll, looking } = usePoll(pollId);
  // If someone deletes the poll meanwhile, what was typed stays and the save says why it fails.
  const [lastSeen, setLastSeen] = useState(poll);
  if (poll && poll !== lastSeen) setLastSeen(poll);
  return lastSeen ? <PollForm poll={lastSeen} /> : <MissingPoll looking={looking} />;
}

export function PollEditorScreen({ route }: ScreenProps<'PollEditor'>): ReactNode {
  const pollId = route.params?.pollId;
  return pollId ? <StoredPollForm key={pollId} pollId={pollId} /> : <PollForm />;
}
