import { render } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';
import { Sheet } from '../../src/ui/Sheet';

test('a sheet puts away an open keyboard once, unless it has a window of its own', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const { rerender } = await render(<Sheet title="Discard?" onClose={jest.fn()} />);
  await rerender(<Sheet title="Discard?" message="It cannot be undone." onClose={jest.fn()} />);
  expect(dismiss).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
