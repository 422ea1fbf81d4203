import styled from 'styled-components/native';
import { Column, Fill, Panel, Row } from '../theme/layout';
import { Blink } from './Blink';

const BLINK_PERIOD_MS = 1800;
const TITLE_WIDTHS_PCT = [62, 48, 70, 54, 42];

const Frame = styled(Panel)`
  margin-top: 8px;
  padding: 8px;
`;

const Block = styled.View<{ $width: string; $height: number }>`
  width: ${({ $width }) => $width};
  height: ${({ $height }) => $height}px;
  border-radius: ${({ theme }) => theme.radii.medium}px;
  background-color: ${({ theme }) => theme.colors.border};
`;

/** The skeleton of a list. */
export function LoadingState() {
  return (
    <Frame accessible role="progressbar" aria-label="Loading">
      <Blink periodMs={BLINK_PERIOD_MS}>
        <Column $gap={16}>
          {TITLE_WIDTHS_PCT.map(widthPct => (
            <Row key={widthPct} $gap={12}>
              <Block $width="56px" $height={56} />
              <Fill>
                <Column>
                  <Block $width={`${widthPct}%`} $height={14} />
                  <Block $width="32%" $height={10} />
                </Column>
              </Fill>
            </Row>
          ))}
        </Column>
      </Blink>
    </Frame>
  );
}
