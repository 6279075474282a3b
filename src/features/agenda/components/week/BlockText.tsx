import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

import { titleLines } from '../../titleLines';
import { gridText, lettersIn, lineHeightOf, ROOMY } from './measures';

/** Below this width a line holds three letters, so the title runs down the block instead. */
const SLIVER = 38;
const ICON = 13;
const MOST_TITLE_LINES = 5;

interface BlockTextProps {
  title: string;
  /** Further lines, as far as there is room. */
  details: string[];
  color: string;
  struck: boolean;
  clashing: boolean;
  width: number;
  height: number;
}

const lengthOfSpine = ({ height, clashing }: BlockTextProps): number =>
  height - 6 - (clashing ? ICON + 2 : 0);

function Spine(props: BlockTextProps): ReactNode {
  const { title, color, struck, clashing, width } = props;
  const across = width - 5;
  const along = lengthOfSpine(props);
  const lines = titleLines(title, lettersIn(along), across >= 2 * lineHeightOf() ? 2 : 1);
  return (
    <View className="flex-1 items-center gap-0.5">
      {clashing && <Icon name="alert" size={ICON} tone="danger" />}
      <View
        className="justify-center"
        style={{
          width: along,
          height: across,
          transform: [{ translateY: (along - across) / 2 + 1 }, { rotate: '90deg' }],
        }}>
        {lines.map((line, position) => (
          <Text
            key={position}
            variant="tag"
            numberOfLines={1}
            className={clsx(struck && 'line-through')}
            {...gridText(color)}>
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

function Lines({
  title,
  details,
  color,
  struck,
  clashing,
  width,
  height,
}: BlockTextProps): ReactNode {
  const size = width >= ROOMY ? 12 : 11;
  const allLines = Math.max(1, Math.floor((height - 4) / lineHeightOf(size)));
  const iconBeside = clashing && (width >= ROOMY || allLines === 1);
  const room = allLines - Number(clashing && !iconBeside);
  const heading = titleLines(
    title,
    lettersIn(width - (iconBeside ? ICON + 2 : 0), size),
    Math.min(room, MOST_TITLE_LINES)
  );
  return (
    <>
      {clashing && (
        <View className={iconBeside ? 'absolute right-0.5 top-0.5' : 'pl-0.5'}>
          <Icon name="alert" size={ICON} tone="danger" />
        </View>
      )}
      {[...heading, ...details].slice(0, room).map((line, position) => (
        <Text
          key={position}
          variant={position < heading.length ? 'tag' : 'small'}
          numberOfLines={1}
          className={clsx(
            width >= ROOMY ? 'pl-1' : 'pl-0.5',
            struck && 'line-through',
            iconBeside && position === 0 && 'mr-4'
          )}
          {...gridText(color, size)}>
          {line}
        </Text>
      ))}
    </>
  );
}

/** As much about a meeting as can be read in a block of that size. */
export function BlockText(props: BlockTextProps): ReactNode {
  return props.width < SLIVER && lengthOfSpine(props) > props.width ? (
    <Spine {...props} />
  ) : (
    <Lines {...props} />
  );
}
