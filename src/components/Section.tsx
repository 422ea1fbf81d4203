import type { ReactNode } from 'react';
import { Column, Fill, Row } from '../theme/layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Shown at the end of the title's line. */
  detail?: string;
  children: ReactNode;
}

export function Section({ title, detail, children }: SectionProps) {
  return (
    <Column>
      <Row>
        <Fill>
          <Text variant="label" color="textSecondary" role="heading">
            {title}
          </Text>
        </Fill>
        {detail !== undefined && (
          <Text variant="badge" color="textSecondary">
            {detail}
          </Text>
        )}
      </Row>
      {children}
    </Column>
  );
}
