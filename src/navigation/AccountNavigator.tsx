import { useRef } from 'react';
import { useAccountServices } from '../contexts/AccountServicesContext';
import { useCurrentUser } from '../hooks/account/useCurrentUser';
import { RootNavigator, type RouteObserver } from './RootNavigator';
import type { RouteName } from './routes';

/** Returning to the Library from one of these ends a task, so an interstitial interrupts nothing. */
const INTERSTITIAL_ORIGINS: RouteName[] = [
  'Console',
  'TrackPrep',
  'Import',
  'Jobs',
  'Recordings',
];

export function AccountNavigator({ onRouteFocus }: RouteObserver) {
  const { interstitialScheduler } = useAccountServices();
  const { premium } = useCurrentUser();
  const previousRouteName = useRef<RouteName>('Library');

  function handleRouteFocus(routeName: RouteName) {
    if (
      routeName === 'Library' &&
      INTERSTITIAL_ORIGINS.includes(previousRouteName.current)
    ) {
      void interstitialScheduler.showIfDue({ premium });
    }
    previousRouteName.current = routeName;
    onRouteFocus?.(routeName);
  }

  return <RootNavigator isSignedIn onRouteFocus={handleRouteFocus} />;
}
