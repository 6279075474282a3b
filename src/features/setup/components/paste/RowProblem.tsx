import type { RosterProblem } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { SoftCard } from '@/components/SoftCard';
import { Text } from '@/components/Text';

import type { PastedList } from '../../hooks/usePastedList';
import { NameMender } from './NameMender';

interface RowProblemProps {
  problem: Extract<RosterProblem, { line: number }>;
  list: PastedList;
}

function Question({ problem, list: { parsed, answer } }: RowProblemProps): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'setup.paste' });
  const taken = {
    member: parsed.members.map(({ firstName }) => firstName),
    commission: parsed.commissions,
  };
  const confirm = (yes: boolean): void => answer({ confirmed: { [problem.id]: yes } });
  const ask = (question: string, yes: string, no?: string): ReactNode => (
    <View className="gap-1">
      <Text>{question}</Text>
      <View className="flex-row flex-wrap gap-x-2">
        <PillButton label={yes} onPress={() => confirm(true)} />
        {no ? <PillButton label={no} onPress={() => confirm(false)} /> : null}
      </View>
    </View>
  );

  switch (problem.kind) {
    case 'nameTooLong':
      return (
        <>
          <Text>{t(`tooLong.${problem.role}`, { limit: problem.limit })}</Text>
          <NameMender
            role={problem.role}
            name={problem.name}
            taken={taken[problem.role].filter((name) => name !== problem.name)}
            onMend={(name) => answer({ renamed: { [problem.id]: name } })}
          />
        </>
      );
    case 'repeated': {
      const { name, places } = problem;
      const { id, line } = places[1] ?? problem;
      return (
        <>
          {ask(
            t(places.length === 2 ? 'twice' : 'often', { name, times: places.length }),
            t('merge')
          )}
          <NameMender
            key={id}
            role="member"
            name={name}
            label={t('nameOnLine', { line })}
            taken={taken.member}
            onMend={(spelling) => answer({ renamed: { [id]: spelling } })}
          />
        </>
      );
    }
    case 'oneOrSeveral':
      return ask(
        t('oneOrSeveral', { name: problem.name, parts: problem.parts.join(' · ') }),
        t('one'),
        t('several')
      );
    case 'maybeKnown':
      return ask(
        t('maybeKnown', { name: problem.name, known: problem.known }),
        t('merge'),
        t('someoneElse')
      );
    case 'maybeInverted':
      return ask(t('maybeInverted', { name: problem.name }), t('onePerson'), t('twoPeople'));
    case 'unclearMark':
      return ask(t('unclearMark', { mark: problem.mark }), t('yes'), t('no'));
    case 'sameAsAbove':
      return ask(t('sameAsAbove', { above: problem.above }), t('yes'), t('no'));
  }
}

/** A line of the list that needs a decision, and the means to make it. */
export function RowProblem({ problem, list }: RowProblemProps): ReactNode {
  const { t } = useTranslation();
  const title = t('setup.paste.line', { line: problem.line });
  return (
    <SoftCard role="group" aria-label={title}>
      <View className="flex-row items-center gap-2 bg-notice-soft px-4 py-2.5">
        <Icon name="alert-circle-outline" size={20} tone="notice" />
        <Text variant="label" tone="notice">
          {title}
        </Text>
        <Text variant="small" tone="notice" numberOfLines={1} className="flex-1">
          {list.parsed.rows.find(({ line }) => line === problem.line)?.text}
        </Text>
      </View>
      <View className="gap-2 px-4 pb-2 pt-3">
        <Question problem={problem} list={list} />
      </View>
    </SoftCard>
  );
}
