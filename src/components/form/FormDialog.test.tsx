import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { FakeCrashReporter } from '../../../dev/fakes/FakeCrashReporter';
import { AppServicesContext } from '../../contexts/AppServicesContext';
import { THEMES } from '../../theme/themes';
import { DialogTextField, FormDialog } from './FormDialog';

async function renderEditedDialog(onSubmit = jest.fn()) {
  const onClose = jest.fn();
  const platform = { crashReporter: new FakeCrashReporter() };
  render(
    <AppServicesContext value={{ platform }}>
      <ThemeProvider theme={THEMES.dark}>
        <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
          <FormDialog
            title="Rename"
            initialValues={{ title: 'Mix 1' }}
            onSubmit={onSubmit}
            onClose={onClose}
          >
            <DialogTextField name="title" label="Name" />
          </FormDialog>
        </SafeAreaInsetsContext>
      </ThemeProvider>
    </AppServicesContext>,
  );
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Name'), 'Rooftop'),
  );
  return { onClose };
}

it('stays open on the back action after a field has changed', async () => {
  const { onClose } = await renderEditedDialog();

  fireEvent(screen.getByLabelText('Name'), 'requestClose');

  expect(onClose).not.toHaveBeenCalled();
});

it('stays open with a message when onSubmit throws', async () => {
  const { onClose } = await renderEditedDialog(() => {
    throw new Error('ENOSPC');
  });

  await act(async () => fireEvent.press(screen.getByLabelText('Done')));

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
