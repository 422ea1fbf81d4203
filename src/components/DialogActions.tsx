import styled from 'styled-components/native';
import { Button, type ButtonProps } from './Button';

const Frame = styled.View`
  flex-direction: row;
  flex-wrap: wrap-reverse;
  gap: 8px;
`;

const Action = styled(Button)`
  flex-grow: 1;
  min-width: 40%;
`;

interface DialogActionsProps {
  confirmButton: ButtonProps;
  cancelLabel?: string;
  onCancel(): void;
}

export function DialogActions({
  confirmButton,
  cancelLabel = 'Cancel',
  onCancel,
}: DialogActionsProps) {
  return (
    <Frame>
      <Action label={cancelLabel} onPress={onCancel} />
      <Action variant="primary" {...confirmButton} />
    </Frame>
  );
}
