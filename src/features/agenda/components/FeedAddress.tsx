import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowCard } from '@/components/RowCard';
import { SectionTitle } from '@/components/SectionTitle';
import { SoftCard } from '@/components/SoftCard';
import { Text } from '@/components/Text';
import { copyText } from '@/services/sharing';
import { say } from '@/stores/snackbar';

import { CALENDAR_APPS, type CalendarApp, subscriptionLink } from '../calendarLinks';

const ICONS = {
  google: 'google',
  apple: 'apple',
  outlook: 'microsoft-outlook',
  office: 'microsoft',
} as const;

/** A feed's address, and the ways to get it into a calendar. */
export function FeedAddress({ url, name }: { url: string; name: string }): ReactNode {
  const { t } = useTranslation();

  async function copyAddress(): Promise<void> {
    const outcome = await copyText(url);
    say(t(outcome === 'copied' ? 'agenda.feed.copied' : 'agenda.feed.notCopied'));
  }

  function subscribe(app: CalendarApp): void {
    Linking.openURL(subscriptionLink(app, url, name)).catch(() => say(t('agenda.feed.notOpened')));
  }

  return (
    <>
      <SectionTitle title={t('agenda.feed.subscribe')} />
      <RowCard>
        {CALENDAR_APPS.map((app) => (
          <Row
            key={app}
            title={t(`agenda.feed.${app}`)}
            leading={<Icon name={ICONS[app]} tone="primary" />}
            trailing={<Icon name="open-in-new" size={18} />}
            onPress={() => subscribe(app)}
          />
        ))}
      </RowCard>
      <SectionTitle title={t('agenda.feed.address')} />
      <SoftCard className="gap-3 p-4">
        <Text variant="small" tone="muted">
          {t('agenda.feed.other')}
        </Text>
        <Text selectable variant="small" className="rounded-xl bg-page p-3">
          {url}
        </Text>
        <Button
          kind="outline"
          icon="content-copy"
          label={t('agenda.feed.copy')}
          onPress={() => void copyAddress()}
        />
      </SoftCard>
    </>
  );
}
