import type { ReactNode } from 'react';
import { Column } from '../theme/layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps) {
  return (
    <Column>
      <Text variant="label" color="textSecondary" role="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}
