import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';

/** A heading of the preview, with how many of its names the project has already. */
export function Tally({ title, of }: { title: string; of: { isNew: boolean }[] }): ReactNode {
  const { t } = useTranslation();
  const fresh = of.filter(({ isNew }) => isNew).length;
  const parts = [
    fresh > 0 && t('setup.paste.newTotal', { total: fresh }),
    fresh < of.length && t('setup.paste.knownTotal', { total: of.length - fresh }),
  ];
  return (
    <SectionTitle title={title}>
      <Text variant="small" tone="muted">
        {parts.filter(Boolean).join(' · ')}
      </Text>
    </SectionTitle>
  );
}
