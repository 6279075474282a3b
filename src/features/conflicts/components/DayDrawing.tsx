import { type Candidate, engagementsDuring, type Span, toSpan } from '@quorate/core';
import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/Text';
import { useProject } from '@/features/project/hooks/useProject';
import { formatAs, formatTimes } from '@/i18n/format';
import { habits } from '@/i18n/habits';
import { usePalette, useTints } from '@/theme/usePalette';

import { getDrawingSpan, layOutDay } from '../dayLayout';

const LANE = 24;
const MARGIN = 6;
/** A drawing's lettering keeps its size; its label and the list below say the same in full. */
const LETTERING = { fontSize: 11, lineHeight: 20 };

function across({ from, to }: Span): Pick<ViewStyle, 'left' | 'width'> {
  return { left: `${from * 100}%`, width: `${(to - from) * 100}%` };
}

interface DayDrawingProps {
  candidate: Candidate;
  clashing: boolean;
}

/** The day on a line: the invited people's other meetings as bars, and this one as a frame. */
export const DayDrawing = memo(function DayDrawing({
  candidate,
  clashing,
}: DayDrawingProps): ReactNode {
  const { t } = useTranslation();
  const { schedule, commissionsIn } = useProject();
  const palette = usePalette();
  const tints = useTints();
  const span = toSpan(candidate);
  const otherMeetings = engagementsDuring(schedule, candidate, getDrawingSpan(span));
  const { own, bars, lanes, ticks, leftOut } = layOutDay(span, otherMeetings);
  const frameColor = clashing ? palette.danger : palette.primary;
  const label = [
    t('conflicts.day.label', { count: otherMeetings.length, times: formatTimes(candidate) }),
    ...bars.map(({ item: { meeting } }) => `${meeting.title}, ${formatTimes(meeting)}.`),
  ].join(' ');

  return (
    <View accessible role="img" aria-label={label} className="px-4 pb-2">
      <View className="rounded-lg bg-page" style={{ height: Math.max(2, lanes) * LANE + 8 }}>
        {/* The border is rendered first, so that it passes behind the bars and their labels. */}
        <View
          className="absolute -inset-y-0.5 min-w-1.5 rounded-lg border-2"
          style={{ ...across(own), borderColor: frameColor }}
        />
        {bars.map(({ item: { meeting }, lane, bar, name }, index) => {
          const commissions = commissionsIn(meeting.commissionIds);
          const tint = tints[commissions[0]?.colour ?? 'slate'];
          const top = MARGIN + (lanes === 1 ? 0.5 : lane) * LANE;
          // The label is aligned to the end of the bar that lies outside the candidate's frame.
          const isRightAligned =
            name.from < bar.from || (own.from <= bar.from && bar.from < own.to && own.to < bar.to);
          return [
            <View
              key={`bar${index}`}
              className="absolute h-5 min-w-1 rounded-md"
              style={{ ...across(bar), top, backgroundColor: tint.soft }}
            />,
            <NativeText
              key={`name${index}`}
              allowFontScaling={false}
              numberOfLines={1}
              className={clsx('absolute px-1.5 font-semibold', isRightAligned && 'text-right')}
              style={{ ...across(name), ...LETTERING, top, color: tint.text }}>
              {commissions.map((commission) => commission.name).join(', ')}
            </NativeText>,
          ];
        })}
        <View
          className="absolute -inset-y-0.5 rounded-lg opacity-10"
          style={{ ...across(own), backgroundColor: frameColor }}
        />
      </View>
      <View className="mt-1 h-5">
        {ticks.map(({ time, at }) => (
          <NativeText
            key={at}
            allowFontScaling={false}
            className="absolute -ml-5 w-10 text-center text-muted"
            style={{ ...LETTERING, left: `${at * 100}%` }}>
            {formatAs(time, habits.twelveHour ? 'ha' : 'H')}
          </NativeText>
        ))}
      </View>
      {leftOut > 0 && (
        <Text variant="tiny" tone="muted">
          {t('conflicts.day.leftOut', { count: leftOut })}
        </Text>
      )}
    </View>
  );
});
