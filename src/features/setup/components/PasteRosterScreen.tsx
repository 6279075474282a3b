import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/app/navigation';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { UnsavedGuard } from '@/components/UnsavedGuard';
import { WriteNotice } from '@/components/WriteNotice';
import { useLeaveWhenDone } from '@/hooks/useLeaveWhenDone';
import { useOffline } from '@/stores/connection';
import { say } from '@/stores/snackbar';

import { usePastedList } from '../hooks/usePastedList';
import { useImportRoster } from '../hooks/useRosterEdits';
import { handOverSeats } from '../hooks/useTicks';
import { describeAdditions } from '../utils';
import { ListField } from './paste/ListField';
import { RosterPreview } from './paste/RosterPreview';

export function PasteRosterScreen(): ReactNode {
  const { t } = useTranslation();
  const list = usePastedList();
  const offline = useOffline();
  const { mutate, data: outcome, error, isPending } = useImportRoster();

  useEffect(() => {
    if (!outcome) return;
    const what = describeAdditions({ ...outcome, seats: outcome.memberships });
    say(what ? t('setup.paste.imported', { what }) : t('setup.paste.nothingNew'));
  }, [outcome, t]);
  useLeaveWhenDone(outcome !== undefined, goBack);

  const understood = list.parsed.rows.length > 0;
  const open = list.parsed.problems.length;
  const { added, request, newSeats } = list.preview;
  const what = describeAdditions(added);
  const nothingNew = open === 0 && what === '' && !isPending;

  function status(): string {
    if (!understood) return t('setup.paste.notSavedYet');
    if (open > 0) return t('setup.paste.toSettle', { count: open });
    return what ? t('setup.paste.adds', { what }) : t('setup.paste.nothingNew');
  }

  const footer = (
    <>
      <Text role="status" variant="small" tone="muted" className="text-center">
        {status()}
      </Text>
      {nothingNew ? (
        <Button label={t('common.done')} onPress={goBack} />
      ) : (
        <>
          <WriteNotice error={error} />
          <Button
            label={t('setup.paste.import')}
            busy={isPending}
            disabled={offline || open > 0 || list.behind}
            onPress={() => mutate(request, { onSuccess: () => handOverSeats(newSeats) })}
          />
        </>
      )}
    </>
  );

  return (
    <Screen
      scroll={false}
      exit="close"
      title={t('setup.paste.title')}
      subtitle={t('setup.paste.sources')}
      footer={footer}>
      <RosterPreview list={list}>
        <ListField text={list.text} onChange={list.setText} />
      </RosterPreview>
      <UnsavedGuard active={!list.blank && !nothingNew && !outcome} />
    </Screen>
  );
}
