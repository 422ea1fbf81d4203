import { StackActions, useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Spinner } from '../../components/Spinner';
import { useEngine } from '../../hooks/audio/useEngine';
import { Fill } from '../../theme/layout';

const SpinnerFrame = styled(Fill)`
  justify-content: center;
`;

/** The loading, error and empty states of the list. */
export function RecordingsPlaceholder() {
  const navigation = useNavigation();
  const { library } = useEngine().recorder;
  const status = useStore(library.store, state => state.status);

  if (status === 'loading') {
    return (
      <SpinnerFrame>
        <Spinner size="large" />
      </SpinnerFrame>
    );
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        iconColor="error"
        title="Can't open your recordings"
        message="This phone's storage could not be read."
      >
        <Button
          variant="accent"
          label="Try again"
          onPress={() => library.refresh()}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="record-circle-outline"
      iconColor="error"
      title="No recordings yet"
      message="Press REC on the console to record your mix. It stays on this phone until you share it."
    >
      <Button
        variant="primary"
        icon="album"
        label="Open console"
        onPress={() => navigation.dispatch(StackActions.popTo('Console'))}
      />
    </EmptyState>
  );
}
