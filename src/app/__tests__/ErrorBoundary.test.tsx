import { fireEvent, render, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui';

import { ErrorBoundary } from '../ErrorBoundary';

it('shows a plain message for a screen that fails, and tries again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Page() {
    if (broken) throw new TypeError('x is undefined');
    return <Text>Mended</Text>;
  }
  render(
    <ErrorBoundary>
      <Page />
    </ErrorBoundary>,
  );
  expect(screen.getByText('Something went wrong. Try again.')).toBeVisible();

  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Mended')).toBeVisible();
});
