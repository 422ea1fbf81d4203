import { SvgXml } from 'react-native-svg';
import styled from 'styled-components/native';
import { Text } from '../../components/Text';
import { Row } from '../../theme/layout';
import { LOGO_SVG } from '../../theme/logo';

const Frame = styled(Row)`
  flex-grow: 1;
  max-height: 180px;
  justify-content: center;
  padding-top: 12px;
`;

const Name = styled.View`
  flex-shrink: 1;
`;

export function BrandHeader() {
  return (
    <Frame $gap={16}>
      <SvgXml xml={LOGO_SVG} width={80} height={80} />
      <Name>
        <Text variant="display" role="heading">
          Splitwax
        </Text>
        <Text color="textSecondary">Split any song. Mix it live.</Text>
      </Name>
    </Frame>
  );
}
