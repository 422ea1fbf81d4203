import Svg, { Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { STEM_NAMES, type StemRecord } from '../../models/stems';
import { Column, Row } from '../../theme/layout';
import { STEM_STYLES } from '../../theme/stemStyles';

const LANE_WIDTH = 224;
const LANE_HEIGHT = 36;
const BAR_SPACING = 7;
const BAR_HEIGHT_PER_LEVEL = 3.4;

/** One digit for each bar: its level from 0 to 9. */
const LANE_LEVELS: StemRecord<string> = {
  vocal: '00257864210036897531000247631000',
  drums: '93107310931073139310731093107353',
  bass: '66520564066305426652056406630542',
  melody: '23454345676543234565456787654321',
};

const Frame = styled.View`
  flex-grow: 1;
  width: 100%;
  max-width: 400px;
  align-self: center;
  align-items: center;
  justify-content: center;
  gap: 28px;
  padding: 16px;
`;

function createLanePath(levels: string): string {
  return Array.from(levels, (level, index) => {
    const height = Number(level) * BAR_HEIGHT_PER_LEVEL;
    return `M${(index + 0.5) * BAR_SPACING} ${(LANE_HEIGHT - height) / 2}v${height}`;
  }).join('');
}

export function ImportIntroduction() {
  const { colors } = useTheme();
  return (
    <Frame>
      <Column aria-hidden>
        {STEM_NAMES.map(stem => (
          <Row key={stem} $gap={12}>
            <Icon name={STEM_STYLES[stem].icon} color={stem} />
            <Svg width={LANE_WIDTH} height={LANE_HEIGHT}>
              <Path
                d={createLanePath(LANE_LEVELS[stem])}
                stroke={colors[stem]}
                strokeWidth={4}
                strokeLinecap="round"
              />
            </Svg>
          </Row>
        ))}
      </Column>
      <Column>
        <Text variant="title" align="center" role="heading">
          One song, four layers
        </Text>
        <Text color="textSecondary" align="center">
          Splitwax separates the vocal, drums, bass and melody, and finds the
          tempo and key.
        </Text>
      </Column>
      <Text variant="label" color="textSecondary" align="center">
        MP3 · M4A · WAV · AIFF · FLAC{'\n'}Up to 15 minutes
      </Text>
    </Frame>
  );
}
