import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';

type ListGroupProps = {
  role?: 'radiogroup' | 'group';
  'aria-label'?: string;
  testID?: string;
  children: ReactNode;
};

/** A card that draws a divider between its direct children. */
export function ListGroup({ children, ...cardProps }: ListGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card {...cardProps} padding="none" gap="none">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
