import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CamelotKey } from '../models/camelot';
import type { DeckId } from '../models/deck';
import type { TrackGroup } from '../models/Track';

export type RouteParams = {
  SignIn: undefined;
  PasswordReset: { email: string };
  Library: { tab?: TrackGroup } | undefined;
  Import: undefined;
  TrackPrep: { trackId: string };
  Generate: { bpm: number; key: CamelotKey; isVocal: boolean } | undefined;
  Jobs: undefined;
  Console: undefined;
  DeckLoad: { deckId: DeckId };
  Recordings: undefined;
  Store: { reason?: 'quota' | 'credits' } | undefined;
  Unlock: { trackId: string };
  Account: undefined;
  CreditHistory: undefined;
  Acknowledgements: undefined;
  DeleteAccount: undefined;
};

export type RouteName = keyof RouteParams;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RouteParams,
  Name
>;

/** The Console and its sheet are landscape, always dark, and free of ads. */
export function isConsoleRoute(routeName: string): boolean {
  return routeName === 'Console' || routeName === 'DeckLoad';
}

/** True when `routes`, a stack from the bottom up, ends in the Console or a dialog over it. */
export function isConsoleVisible(routes: readonly { name: string }[]): boolean {
  const topRoute = routes.filter(({ name }) => name !== 'Unlock').at(-1);
  return topRoute !== undefined && isConsoleRoute(topRoute.name);
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
