import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { resume } from '@/app/navigation';
import type { ScreenProps } from '@/app/routes';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useProject } from '@/features/project/hooks/useProject';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { copyText, shareMessage, type ShareOutcome } from '@/services/sharing';
import { amendSession } from '@/stores/sessions';
import { say } from '@/stores/snackbar';

import { useAskForNotifications } from '../hooks/useAskForNotifications';
import { CodeCard } from './CodeCard';
import { Turnout } from './Turnout';

/** The last step of setting up, and later reached from Settings. */
export function ShareCodeScreen({ navigation }: ScreenProps<'ShareCode'>): ReactNode {
  const { t } = useTranslation();
  const { id, session, snapshot, members } = useProject();
  const askForNotifications = useAskForNotifications();
  const { name, code, joinUrl } = snapshot.project;
  const settingUp = session.resumeAt !== null;

  const backToSetup = settingUp ? () => navigation.popTo('ProjectSetup') : undefined;
  useAndroidBack(backToSetup);

  async function report(sharing: Promise<ShareOutcome>, copied: string): Promise<void> {
    const outcome = await sharing;
    if (outcome !== 'offered') say(outcome === 'copied' ? copied : t('join.share.notCopied'));
  }

  function invite(): void {
    const text = t('join.share.invitation', { project: name, code });
    void report(
      shareMessage({ subject: name, text, link: joinUrl }),
      t('join.share.invitationCopied')
    );
  }

  function finish(): void {
    askForNotifications();
    amendSession(id, { resumeAt: null });
    resume();
  }

  return (
    <Screen
      title={t('join.share.title')}
      subtitle={name}
      onBack={backToSetup}
      footer={
        settingUp && <Button kind="text" label={t('join.share.toAgenda')} onPress={finish} />
      }>
      <CodeCard
        code={code}
        link={joinUrl}
        onCopy={() => report(copyText(code), t('join.share.codeCopied'))}
      />
      <Button icon="share-variant" label={t('join.share.share')} onPress={invite} />
      <Button
        kind="outline"
        icon="link-variant"
        label={t('join.share.copyLink')}
        onPress={() => report(copyText(joinUrl), t('join.share.linkCopied'))}
      />
      <Turnout members={members} />
    </Screen>
  );
}
