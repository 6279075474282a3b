import type { RosterProblem } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Row } from '@/components/Row';
import { RowCard } from '@/components/RowCard';

import type { PastedList } from '../../hooks/usePastedList';
import { RowProblem } from './RowProblem';

/** The next ones move up as these are settled. */
const AT_ONCE = 10;

function Problem({ problem, list }: { problem: RosterProblem; list: PastedList }): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'setup.paste' });
  if ('line' in problem) return <RowProblem problem={problem} list={list} />;
  if (problem.kind === 'nothingFound') return <Banner text={t('nothingFound')} />;
  if (problem.kind !== 'unclearLayout')
    return (
      <Banner
        tone="danger"
        text={t(problem.kind, { limit: problem.limit, total: problem.count })}
      />
    );
  return (
    <View className="gap-2">
      <Banner icon="help-circle-outline" text={t('unclearLayout')} />
      <RowCard>
        {problem.choices.map((layout) => (
          <Row
            key={layout}
            title={t(`layouts.${layout}`)}
            onPress={() => list.answer({ layout })}
          />
        ))}
      </RowCard>
    </View>
  );
}

/** What must be settled before the list can be imported. */
export function Problems({ list }: { list: PastedList }): ReactNode {
  return list.parsed.problems
    .slice(0, AT_ONCE)
    .map((problem) => (
      <Problem key={'id' in problem ? problem.id : problem.kind} problem={problem} list={list} />
    ));
}
