import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/routes';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useProject } from '@/features/project/hooks/useProject';

import { useMeeting } from '../hooks/useMeeting';
import { MeetingEditor } from './MeetingEditor';
import { MissingMeeting } from './MissingMeeting';

export function MeetingEditorScreen({
  route,
  navigation,
}: ScreenProps<'MeetingEditor'>): ReactNode {
  const { t } = useTranslation();
  const { commissions } = useProject();
  const prefill = route.params ?? {};
  const lookup = useMeeting(prefill.meetingId);

  // Once open, the form keeps what was typed, whatever is deleted under it.
  const ready = prefill.meetingId ? lookup.meeting !== null : commissions.length > 0;
  const [open, setOpen] = useState(ready);
  if (ready && !open) setOpen(true);

  if (open) return <MeetingEditor prefill={prefill} opened={lookup.meeting} />;
  if (prefill.meetingId) return <MissingMeeting {...lookup} />;
  return (
    <Screen title={t('meetings.editor.new')} exit="close">
      <EmptyState
        icon="account-group-outline"
        title={t('meetings.editor.noCommission')}
        hint={t('meetings.editor.noCommissionHint')}>
        <Button
          label={t('meetings.editor.addCommissions')}
          onPress={() => navigation.navigate('ProjectSetup')}
        />
      </EmptyState>
    </Screen>
  );
}
