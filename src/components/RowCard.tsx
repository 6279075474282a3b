import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { SoftCard } from './SoftCard';

export function Rule(): ReactNode {
  return <View className="mx-4 h-px bg-line" />;
}

/** A card of rows with a rule between them. */
export function RowCard({ children, ...rest }: ViewProps): ReactNode {
  return (
    <SoftCard {...rest}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, position) => (
          <Fragment key={row.key}>
            {position > 0 && <Rule />}
            {row}
          </Fragment>
        ))}
    </SoftCard>
  );
}
