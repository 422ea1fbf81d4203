import styled from 'styled-components/native';
import { STEM_NAMES, type StemName, type StemRecord } from '../../models/stems';
import { Row } from '../../theme/layout';

const MIN_BAR_WIDTH = 8;
const MAX_BAR_WIDTH = 48;
/** About 30 dB below the loudest stem, where separation leaves only residue. */
const MIN_AUDIBLE_LEVEL = 0.03;

const Bar = styled.View<{ $stem: StemName; $level: number }>`
  flex-shrink: 1;
  width: ${({ $level }) =>
    Math.round(MIN_BAR_WIDTH + $level * (MAX_BAR_WIDTH - MIN_BAR_WIDTH))}px;
  height: 3px;
  border-radius: 2px;
  background-color: ${({ theme, $stem }) => theme.colors[$stem]};
`;

/** One bar for each audible stem; its length shows the stem's level. */
export function StemLevelBars({ levels }: { levels: StemRecord<number> }) {
  return (
    <Row $gap={2}>
      {STEM_NAMES.filter(stem => levels[stem] >= MIN_AUDIBLE_LEVEL).map(
        stem => (
          <Bar
            key={stem}
            testID="stem-level"
            $stem={stem}
            $level={levels[stem]}
          />
        ),
      )}
    </Row>
  );
}
