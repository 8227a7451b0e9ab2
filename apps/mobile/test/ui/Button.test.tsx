import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from '../../src/ui/Button';

it('ignores presses until the promise of onPress settles', async () => {
  let resolvePress;
  const handlePress = jest.fn(() => new Promise((resolve) => (resolvePress = resolve)));
  render(<Button label="Pay" onPress={handlePress} />);
  const button = screen.getByRole('button', { name: 'Pay' });

  // One act scope delivers both presses before the next render.
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(handlePress).toHaveBeenCalledTimes(1);
  expect(button).toBeBusy();

  await act(async () => resolvePress());
  fireEvent.press(button);
  expect(handlePress).toHaveBeenCalledTimes(2);
});

it.each(['isLoading', 'isDisabled'])('ignores presses while %s is true', (propName) => {
  const handlePress = jest.fn();
  render(<Button label="Pay" onPress={handlePress} {...{ [propName]: true }} />);

  fireEvent.press(screen.getByRole('button', { name: 'Pay', disabled: true }));

  expect(handlePress).not.toHaveBeenCalled();
});
