import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { PillButton } from '@/components/PillButton';
import { Text } from '@/components/Text';
import { formatNames } from '@/i18n/format';

import type { OwnChanges } from '../formValues';
import type { MeetingForm } from '../hooks/useMeetingForm';

/** What other people have done under the open form, each with its way on. */
export function EditorNotices({ form }: { form: MeetingForm }): ReactNode {
  const { t } = useTranslation();
  const { ended, setAside, dropped } = form;
  const mine = Object.keys(setAside ?? {}) as (keyof OwnChanges)[];

  return (
    <>
      {ended && (
        <Banner tone="danger" text={t(`meetings.ended.${ended}`)}>
          <PillButton
            label={t('meetings.editor.detach')}
            className="self-start"
            onPress={form.detach}
          />
        </Banner>
      )}
      {setAside && (
        <Banner tone="danger" text={t('common.errors.stale_version')}>
          <Text variant="small">
            {mine.length > 0
              ? t('meetings.editor.setAside', {
                  fields: mine.map((name) => t(`meetings.editor.changed.${name}`)).join(', '),
                })
              : t('meetings.editor.reloaded')}
          </Text>
          {mine.length > 0 && (
            <PillButton
              icon="restore"
              label={t('meetings.editor.putBack')}
              className="self-start"
              onPress={form.putBack}
            />
          )}
        </Banner>
      )}
      {dropped.length > 0 && (
        <Banner
          text={t('meetings.editor.dropped', {
            count: dropped.length,
            names: formatNames(dropped.map(({ name }) => name)),
          })}
        />
      )}
    </>
  );
}
