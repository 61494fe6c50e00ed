import { Children, Fragment } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of ListRows with dividers between them. */
export function RowGroup({ children }) {
  return (
    <Card spacing="rows">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
