import { type ReactNode, useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CommissionsField } from '@/components/CommissionsField';
import { SectionTitle } from '@/components/SectionTitle';
import { Segments } from '@/components/Segments';
import { useProject } from '@/features/project/hooks/useProject';

import type { PollDraft } from '../types';

export function AudienceFields(): ReactNode {
  const { t } = useTranslation();
  const { commissions, schedule } = useProject();
  const { field: all } = useController<PollDraft, 'targetAll'>({ name: 'targetAll' });
  const chosen = useController<PollDraft, 'commissionIds'>({ name: 'commissionIds' });
  const { value: chosenIds, onChange: choose } = chosen.field;

  // A deleted commission has no chip left by which to remove it.
  useEffect(() => {
    const existing = chosenIds.filter((chosenId) => commissions.some(({ id }) => id === chosenId));
    if (existing.length < chosenIds.length) choose(existing);
  }, [commissions, chosenIds, choose]);

  if (all.value && commissions.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('polls.editor.audience')} />
      <Segments
        label={t('polls.editor.audience')}
        options={[
          { value: 'all', label: t('polls.allMembers') },
          { value: 'chosen', label: t('polls.editor.chosenCommissions') },
        ]}
        value={all.value ? 'all' : 'chosen'}
        onChange={(value) => all.onChange(value === 'all')}
      />
      {!all.value && (
        <CommissionsField
          commissions={commissions}
          seating={schedule.seating}
          chosenIds={chosenIds}
          error={chosen.fieldState.error && t('polls.editor.noCommission')}
          onChange={choose}
        />
      )}
    </>
  );
}
