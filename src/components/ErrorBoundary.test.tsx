import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { FakeCrashReporter } from '../../dev/fakes/FakeCrashReporter';
import { THEMES } from '../theme/themes';
import { ErrorBoundary } from './ErrorBoundary';

const RENDER_ERROR = new TypeError('track is undefined');

function renderFailingChild() {
  const crashReporter = new FakeCrashReporter();
  const Child = jest.fn(() => {
    throw RENDER_ERROR;
  });
  render(
    <ThemeProvider theme={THEMES.dark}>
      <ErrorBoundary crashReporter={crashReporter}>
        <Child />
      </ErrorBoundary>
    </ThemeProvider>,
  );
  return { crashReporter, Child };
}

// React logs every error that a boundary catches.
beforeAll(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

it('reports a render error once', () => {
  const { crashReporter } = renderFailingChild();

  expect(crashReporter.reports).toEqual([
    { error: RENDER_ERROR, operation: 'render' },
  ]);
});

it("shows a fallback without the error's message", () => {
  renderFailingChild();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.queryByText(/track is undefined/)).toBeNull();
});

it('renders its children again after Back to Splitwax', () => {
  const { Child } = renderFailingChild();
  Child.mockImplementation(() => <Text>Library</Text>);

  fireEvent.press(screen.getByLabelText('Back to Splitwax'));

  expect(screen.getByText('Library')).toBeOnTheScreen();
});
