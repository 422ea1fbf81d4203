import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { AppServicesContext } from '../contexts/AppServicesContext';
import { OverlayProvider, useToast } from '../contexts/OverlayContext';
import { THEMES } from '../theme/themes';
import { Button } from './Button';
import { OverlayHost } from './OverlayHost';

function Providers({ children }) {
  return (
    <AppServicesContext value={{ platform: { device: {} } }}>
      <ThemeProvider theme={THEMES.dark}>
        <SafeAreaInsetsContext value={{ bottom: 0 }}>
          <OverlayProvider>{children}</OverlayProvider>
        </SafeAreaInsetsContext>
      </ThemeProvider>
    </AppServicesContext>
  );
}

function TestScreen() {
  const showToast = useToast();
  return (
    <>
      <Button label="Save" onPress={() => showToast('Saved')} />
      <OverlayHost />
    </>
  );
}

it('hides a toast after four seconds, also when the screen changes meanwhile', () => {
  jest.useFakeTimers();
  render(<TestScreen key="first" />, { wrapper: Providers });
  fireEvent.press(screen.getByLabelText('Save'));

  act(() => jest.advanceTimersByTime(3000));
  screen.rerender(<TestScreen key="second" />);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1000));

  expect(screen.queryByText('Saved')).toBeNull();
});
