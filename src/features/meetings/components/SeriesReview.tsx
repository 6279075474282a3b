import { type Meeting, toSpan } from '@quorate/core';
import { clsx } from 'clsx';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { dayOf } from '@/components/calendarDays';
import { CardSlice } from '@/components/CardSlice';
import { COLUMN } from '@/components/column';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { Spinner } from '@/components/Spinner';
import { WriteNotice } from '@/components/WriteNotice';
import { OtherProjectsNotice } from '@/features/agenda/components/OtherProjectsNotice';
import { useProject } from '@/features/project/hooks/useProject';
import { formatDayOfMonth, formatNames, formatTimes } from '@/i18n/format';
import { explainError } from '@/i18n/messages';
import { failedWith } from '@/services/api/ApiError';
import { useOffline } from '@/stores/connection';

import { describeRhythm } from '../describeRhythm';
import type { NewIds } from '../hooks/useNewIds';
import type { MeetingSave } from '../hooks/useSaveMeeting';
import { useSeriesPreview } from '../hooks/useSeriesPreview';
import { reviewDates } from '../review';
import type { DateChoices, Details, SeriesRequest } from '../types';
import { ConfirmButton } from './ConfirmButton';
import { SeriesDateRow } from './SeriesDateRow';

/** Confirm appears where "Review dates" was, and a double tap must not save a year unseen. */
const DOUBLE_TAP_MS = 400;

interface SeriesReviewProps {
  request: SeriesRequest;
  details: Details;
  before: Meeting[];
  ids: NewIds;
  save: MeetingSave;
  choices: DateChoices;
  onChoose: (choices: DateChoices) => void;
  onBack: () => void;
}

/** Every date of a series with its own conflicts, before any of them is saved. */
export function SeriesReview({
  request,
  details,
  before,
  ids,
  save,
  choices,
  onChoose,
  onBack,
}: SeriesReviewProps): ReactNode {
  const { t } = useTranslation();
  const { schedule, meetingsById, commissionsIn } = useProject();
  const offline = useOffline();
  const preview = useSeriesPreview(request);
  const isNew = 'plan' in request;
  const requestedSlot = isNew ? request.plan : request.move;

  const [canConfirm, setCanConfirm] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setCanConfirm(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  const planned = (preview.data?.occurrences ?? []).map((date) => {
    const id = date.id ?? ids.idFor(dayOf(date.start));
    return {
      ...date,
      id,
      commissionIds: requestedSlot.commissionIds ?? (meetingsById.get(id) ?? details).commissionIds,
    };
  });
  const { dates, replaces } = reviewDates(schedule, planned, choices, {
    editedIds: isNew ? [] : planned.map(({ id }) => id),
    createdIds: ids.storedIds,
  });
  const includedDates = dates.filter(({ skipped }) => !skipped);
  const conflictingCount = includedDates.filter(({ conflicts }) => conflicts.length > 0).length;
  const lastDate = includedDates.at(-1);

  function confirmSeries(): void {
    const [first, ...rest] = includedDates;
    const seriesId = isNew ? ids.idFor('series') : request.seriesId;
    if (first) save.confirm({ seriesId, details, dates: [first, ...rest], before });
  }

  const commissions = formatNames(
    commissionsIn(details.commissionIds).map(({ name }) => name),
    2
  );
  const summary = (
    <View className="gap-3 pb-3">
      <SectionTitle
        title={
          lastDate
            ? t('meetings.series.dates', {
                count: includedDates.length,
                day: formatDayOfMonth(lastDate.start),
              })
            : t('meetings.series.noDate')
        }>
        {conflictingCount > 0 && (
          <Badge
            kind="conflict"
            label={t('meetings.series.clashing', { count: conflictingCount })}
          />
        )}
      </SectionTitle>
      <OtherProjectsNotice slots={includedDates} commissionIds={details.commissionIds} />
    </View>
  );

  return (
    <Screen
      title={
        isNew
          ? describeRhythm(request.plan.every, dayOf(requestedSlot.start))
          : t('meetings.series.following')
      }
      subtitle={`${formatTimes(requestedSlot)} · ${commissions}`}
      onBack={onBack}
      scroll={!preview.data}
      footer={
        <>
          <WriteNotice error={!save.question && save.error} />
          <ConfirmButton
            anyway={conflictingCount > 0}
            disabled={offline || !lastDate || !canConfirm}
            busy={save.busy}
            onPress={confirmSeries}
          />
        </>
      }>
      {preview.isPending && <Spinner />}
      {preview.isLoadingError && (
        <EmptyState icon="calendar-alert-outline" title={explainError(preview.error)}>
          {failedWith(preview.error, 'limit_reached') ? (
            <Button kind="outline" label={t('meetings.series.shorten')} onPress={onBack} />
          ) : (
            <Button
              kind="outline"
              label={t('common.tryAgain')}
              onPress={() => void preview.refetch()}
            />
          )}
        </EmptyState>
      )}
      {preview.data && (
        <FlatList
          data={dates}
          initialNumToRender={14}
          windowSize={7}
          contentContainerClassName={clsx(COLUMN, 'pb-6')}
          ListHeaderComponent={summary}
          renderItem={({ item: date, index }) => (
            <CardSlice index={index} count={dates.length}>
              <SeriesDateRow
                date={date}
                usual={requestedSlot}
                stored={isNew ? undefined : meetingsById.get(date.id)}
                replaces={replaces}
                otherDates={() =>
                  dates.flatMap((other) =>
                    other === date ? [] : [toSpan(other), toSpan(other.planned)]
                  )
                }
                onChoose={(choice) => onChoose({ ...choices, [date.id]: choice })}
              />
            </CardSlice>
          )}
        />
      )}
    </Screen>
  );
}
