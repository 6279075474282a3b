import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';

import { titleLines } from '../../titleLines';
import { GridText } from './GridText';
import { lettersIn, lineHeightOf, ROOMY } from './measures';

/** Below this width a line holds three letters, so the title runs down the block instead. */
const SLIVER = 38;
const ICON = 13;
const BESIDE_ICON = { marginRight: ICON + 2 };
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

function Warning({ className }: { className: string }): ReactNode {
  return (
    <View className={className}>
      <Icon name="alert" size={ICON} tone="danger" />
    </View>
  );
}

function Spine(props: BlockTextProps): ReactNode {
  const { title, color, struck, clashing, width } = props;
  const along = lengthOfSpine(props);
  const lines = titleLines(title, lettersIn(along), width - 4 >= 2 * lineHeightOf() ? 2 : 1);
  const translateY = (along - lines.length * lineHeightOf()) / 2 + 2;
  return (
    <>
      {clashing && <Warning className="self-center" />}
      <View
        className="self-center"
        style={{ width: along, transform: [{ translateY }, { rotate: '90deg' }] }}>
        {lines.map((line, position) => (
          <GridText key={position} bold color={color} struck={struck}>
            {line}
          </GridText>
        ))}
      </View>
    </>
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
  const roomy = width >= ROOMY;
  const size = roomy ? 12 : 11;
  const allLines = Math.max(1, Math.floor((height - 4) / lineHeightOf(size)));
  const iconBeside = clashing && (roomy || allLines === 1);
  const room = allLines - Number(clashing && !iconBeside);
  const letters = lettersIn(width - (iconBeside ? BESIDE_ICON.marginRight : 0), size);
  const heading = titleLines(title, letters, Math.min(room, MOST_TITLE_LINES));
  return (
    <>
      {clashing && <Warning className={iconBeside ? 'absolute right-0.5 top-0.5' : 'self-start'} />}
      {[...heading, ...details].slice(0, room).map((line, position) => (
        <GridText
          key={position}
          size={size}
          bold={position < heading.length}
          color={color}
          struck={struck}
          style={iconBeside && position === 0 && BESIDE_ICON}>
          {line}
        </GridText>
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
