import styled from 'styled-components/native';
import { Fill } from '../theme/layout';
import { Spinner } from './Spinner';

const Frame = styled(Fill)`
  justify-content: center;
`;

export function LoadingState() {
  return (
    <Frame>
      <Spinner size="large" />
    </Frame>
  );
}
