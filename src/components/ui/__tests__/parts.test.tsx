import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { UserFacingError } from '@/lib/errors';

import { Button, ConfirmDialog, QueryView, Text } from '..';

jest.useFakeTimers();

describe('QueryView', () => {
  const refetch = jest.fn();
  const show = (data, error = null) =>
    render(
      <QueryView query={{ data, error, refetch }} empty={<Text>Nothing</Text>}>
        {(rows) => <Text>{rows.join()}</Text>}
      </QueryView>,
    );

  it('shows loading, then empty or the data', () => {
    expect(show(undefined).getByLabelText('Loading')).toBeVisible();
    expect(show(null).getByText('Nothing')).toBeVisible();
    expect(show([]).getByText('Nothing')).toBeVisible();
    expect(show([1, 2]).getByText('1,2')).toBeVisible();
  });

  it('shows an error with a way to try again', () => {
    show(undefined, new UserFacingError('The disk is full.'));
    expect(screen.getByText('The disk is full.')).toBeVisible();
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(refetch).toHaveBeenCalledTimes(1);
  });
});

it('ignores a second tap on a busy button', async () => {
  const onPress = jest.fn();
  render(<Button label="Buy" busy onPress={onPress} />);
  await userEvent.press(screen.getByRole('button', { name: 'Buy' }));
  expect(onPress).not.toHaveBeenCalled();
});

it('confirms only from the confirm button', () => {
  const [onConfirm, onCancel] = [jest.fn(), jest.fn()];
  render(
    <ConfirmDialog
      visible
      title="Delete?"
      message="For good."
      confirmLabel="Delete"
      {...{ onConfirm, onCancel }}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  expect([onCancel.mock.calls.length, onConfirm.mock.calls.length]).toEqual([1, 0]);
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  expect(onConfirm).toHaveBeenCalledTimes(1);
});
