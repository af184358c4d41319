import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from '../../../design-system';
import { ErrorBoundary } from '../ErrorBoundary';

function renderFailingChild() {
  const failure = { isActive: true };
  function Child() {
    if (failure.isActive) {
      throw new Error('Render failed');
    }
    return <Text>Content</Text>;
  }
  jest.spyOn(console, 'error').mockImplementation();
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  return failure;
}

it('shows the error screen after a render error', () => {
  renderFailingChild();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('renders its children again on Back to Home', () => {
  renderFailingChild().isActive = false;

  fireEvent.press(screen.getByLabelText('Back to Home'));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
