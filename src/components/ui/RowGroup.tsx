import { Children, Fragment, type PropsWithChildren } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';
import { Section } from './Section';

/** A card of rows with dividers between them. */
export function RowGroup({ title, children }: PropsWithChildren<{ title?: string }>) {
  const card = (
    <Card variant="list">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
  return title ? <Section title={title}>{card}</Section> : card;
}
