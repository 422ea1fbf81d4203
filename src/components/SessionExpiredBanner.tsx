import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useAppServices } from '../contexts/AppServicesContext';
import { Banner } from './Banner';

export function SessionExpiredBanner() {
  const navigation = useNavigation();
  const { session } = useAppServices();
  const isExpired = useStore(session.store, state => state.isExpired);
  if (!isExpired) return null;
  return (
    <Banner
      tone="warning"
      message="You were signed out. Your downloads still play."
      action={{
        label: 'Sign in',
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}
