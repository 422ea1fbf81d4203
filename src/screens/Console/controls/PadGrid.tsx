import { Children, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { Fill } from '../../../theme/layout';

const COLUMN_COUNT = 3;
const ROW_START_INDEXES = [0, 3, 6];

export const PadRow = styled(Fill)`
  flex-direction: row;
`;

/** Arranges nine pads in three rows. */
export function PadGrid({ children }: { children: ReactNode }) {
  const pads = Children.toArray(children);
  return (
    <Fill>
      {ROW_START_INDEXES.map(startIndex => (
        <PadRow key={startIndex}>
          {pads.slice(startIndex, startIndex + COLUMN_COUNT)}
        </PadRow>
      ))}
    </Fill>
  );
}
