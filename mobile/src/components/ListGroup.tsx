import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

/** A card of rows with dividers between them. */
export function ListGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isPadded={false}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View className="mx-4 h-px bg-divider" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
