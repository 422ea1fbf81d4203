import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { AccountScreen } from '../screens/Account/AccountScreen';
import { AcknowledgementsScreen } from '../screens/Acknowledgements/AcknowledgementsScreen';
import { ConsoleScreen } from '../screens/Console/ConsoleScreen';
import { CreditHistoryScreen } from '../screens/CreditHistory/CreditHistoryScreen';
import { DeckLoadScreen } from '../screens/DeckLoad/DeckLoadScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccount/DeleteAccountScreen';
import { GenerateScreen } from '../screens/Generate/GenerateScreen';
import { ImportScreen } from '../screens/Import/ImportScreen';
import { JobsScreen } from '../screens/Jobs/JobsScreen';
import { LibraryScreen } from '../screens/Library/LibraryScreen';
import { PasswordResetScreen } from '../screens/PasswordReset/PasswordResetScreen';
import { RecordingsScreen } from '../screens/Recordings/RecordingsScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { StoreScreen } from '../screens/Store/StoreScreen';
import { TrackPrepScreen } from '../screens/TrackPrep/TrackPrepScreen';
import { UnlockScreen } from '../screens/Unlock/UnlockScreen';
import { isConsoleVisible, type RouteName, type RouteParams } from './routes';
import { ScreenLayout } from './ScreenLayout';

const Stack = createNativeStackNavigator<RouteParams>();

// The back swipe is off wherever a horizontal drag operates a control.
const CONSOLE_OPTIONS = {
  orientation: 'landscape',
  animation: 'fade',
  gestureEnabled: false,
  autoHideHomeIndicator: true,
  navigationBarHidden: true,
} as const;
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false } as const;

const accountScreens = (
  <>
    <Stack.Screen name="Library" component={LibraryScreen} />
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="Jobs" component={JobsScreen} />
    <Stack.Group screenOptions={EDGE_SWIPE_OPTIONS}>
      <Stack.Screen name="TrackPrep" component={TrackPrepScreen} />
      <Stack.Screen name="Generate" component={GenerateScreen} />
      <Stack.Screen name="Recordings" component={RecordingsScreen} />
    </Stack.Group>
    <Stack.Screen
      name="Console"
      component={ConsoleScreen}
      options={CONSOLE_OPTIONS}
    />
    <Stack.Screen name="Store" component={StoreScreen} />
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="CreditHistory" component={CreditHistoryScreen} />
    <Stack.Screen name="Acknowledgements" component={AcknowledgementsScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Group
      screenOptions={{ presentation: 'transparentModal', animation: 'fade' }}
    >
      <Stack.Screen
        name="DeckLoad"
        component={DeckLoadScreen}
        options={CONSOLE_OPTIONS}
      />
      <Stack.Screen
        name="Unlock"
        component={UnlockScreen}
        options={({ navigation }) =>
          isConsoleVisible(navigation.getState().routes) ? CONSOLE_OPTIONS : {}
        }
      />
    </Stack.Group>
  </>
);

function renderScreenLayout({ children }: { children: ReactElement }) {
  return <ScreenLayout>{children}</ScreenLayout>;
}

export interface RouteObserver {
  onRouteFocus?(routeName: RouteName): void;
}

interface RootNavigatorProps extends RouteObserver {
  isSignedIn: boolean;
}

/** The sign-in screens stay reachable while signed in, to replace an expired token. */
export function RootNavigator({
  isSignedIn,
  onRouteFocus,
}: RootNavigatorProps) {
  const { name, colors } = useTheme();
  const baseTheme = name === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background },
      }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, orientation: 'portrait_up' }}
        screenLayout={renderScreenLayout}
        screenListeners={({ route }) => ({
          focus: () => onRouteFocus?.(route.name),
        })}
      >
        {isSignedIn && accountScreens}
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
