import { StackActions, useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { useEngine } from '../../hooks/audio/useEngine';

/** The loading, error and empty states of the list. */
export function RecordingsPlaceholder() {
  const navigation = useNavigation();
  const { library } = useEngine().recorder;
  const status = useStore(library.store, state => state.status);

  if (status === 'loading') return <LoadingState />;
  if (status === 'failed') {
    return (
      <ErrorState
        title="Couldn’t load your recordings"
        message="This phone’s storage could not be read."
        onRetry={() => library.refresh()}
      />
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
