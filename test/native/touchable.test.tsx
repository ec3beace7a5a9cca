import { expect, it, jest } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { Touchable } from '@/components/ui/Touchable';

it('sends `disabled: false` to the native view when a control is enabled again', () => {
  render(<Touchable disabledReason="Nothing to undo" onPress={jest.fn()} />);
  expect(screen.getByRole('button').props.accessibilityState.disabled).toBe(true);

  screen.rerender(<Touchable onPress={jest.fn()} />);

  expect(screen.getByRole('button').props.accessibilityState.disabled).toBe(false);
});
