import { dayAround, overlaps, quartersOver, type Span, weekAround } from '@quorate/core';
import { clsx } from 'clsx';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { gesturesBundle } from '@/app/bundles';
import { WIDE_COLUMN } from '@/components/column';
import { IconButton } from '@/components/IconButton';
import { PillButton } from '@/components/PillButton';
import { MaxFontScaleContext } from '@/components/PinnedArea';
import { SoftCard } from '@/components/SoftCard';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatDays } from '@/i18n/format';
import { habits } from '@/i18n/habits';
import { changeAgendaView, useAgendaView } from '@/stores/agendaView';
import { useOffline } from '@/stores/connection';
import { say } from '@/stores/snackbar';

import { byTime } from '../../entries';
import { useHistory } from '../../hooks/useHistory';
import { useSheet } from '../../hooks/useSheet';
import type { Agenda, AgendaActions } from '../../types';
import { HistoryFailure } from '../HistoryFailure';
import { NothingShown } from '../NothingShown';
import { ViewBar } from '../ViewBar';
import { DaySheet } from './DaySheet';
import { MAX_FONT_SCALE } from './measures';

const WeekGrid = gesturesBundle.createComponent((components) => components.WeekGrid);

/** A fixed width keeps the "Next week" button at the same position for every week. */
const TITLE_WIDTH = 168;

const turnTo = (weeksAhead: number): void => changeAgendaView({ weeksAhead });

export function AgendaWeek({
  agenda,
  actions,
}: {
  agenda: Agenda;
  actions: AgendaActions;
}): ReactNode {
  const { t } = useTranslation();
  const offline = useOffline();
  const phone = useWindowDimensions().width < 480;
  const [width, setWidth] = useState(0);
  const { sheet: openDay, open, close } = useSheet<Span>();

  const week = useAgendaView(({ weeksAhead }) => weeksAhead);
  const span = useMemo(() => weekAround(agenda.now, habits.firstWeekday, week), [agenda.now, week]);
  const weekTitle = formatDays(span.from, span.to - 1);
  useAnnouncement(weekTitle);
  const history = useHistory(
    agenda.projects,
    useMemo(() => quartersOver(span), [span])
  );
  const { nearby, inWeek } = useMemo(() => {
    const threeWeeks = { from: dayAround(span.from, -7).from, to: dayAround(span.to, 7).from };
    const near = [...history.entries, ...agenda.entries]
      .filter((entry) => overlaps(entry, threeWeeks))
      .sort(byTime);
    return {
      nearby: agenda.select(near).shown,
      inWeek: agenda.select(near.filter((entry) => overlaps(entry, span))),
    };
  }, [agenda, history.entries, span]);

  return (
    <View className={clsx(WIDE_COLUMN, 'flex-1 py-2')}>
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        <ViewBar agenda={agenda} onFilterPress={actions.showFilter} />
        <View className="-ml-3 flex-row items-center">
          <IconButton
            icon="chevron-left"
            tone="ink"
            label={t('agenda.week.previous')}
            onPress={() => turnTo(week - 1)}
          />
          <Text
            role="heading"
            aria-level={2}
            aria-live="polite"
            variant="strong"

            className="shrink text-center"
            style={{ width: TITLE_WIDTH }}>
            {weekTitle}
          </Text>
          <IconButton
            icon="chevron-right"
            tone="ink"
            label={t('agenda.week.next')}
            onPress={() => turnTo(week + 1)}
          />
          <PillButton label={t('agenda.today')} className="ml-auto" onPress={() => turnTo(0)} />
        </View>
        <SoftCard
          className={clsx('flex-1', phone && '-mx-2')}
          // A browser gives no width to a screen that another covers, and the grid must keep its place.
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
          {width > 0 && (
            <WeekGrid
              agenda={agenda}
              week={week}
              entries={nearby}
              width={width}
              onTurn={turnTo}
              onDayPress={open}
              onSlotPress={offline ? () => say(t('common.offlineNotice')) : actions.newMeeting}
            />
          )}
          <View
            pointerEvents="box-none"
            className="absolute top-16 w-full max-w-dialog self-center pl-12 pr-4">
            {history.state === 'loading' && <Spinner />}
            {history.state === 'failed' && <HistoryFailure onRetry={history.retry} />}
            {history.state === 'ready' && inWeek.shown.length === 0 && (
              <NothingShown agenda={agenda} period="week" others={inWeek.others} />
            )}
          </View>
        </SoftCard>
      </MaxFontScaleContext>
      {openDay && (
        <DaySheet
          agenda={agenda}
          actions={actions}
          day={openDay}
          entries={nearby}
          onDismiss={close}
        />
      )}
    </View>
  );
}
