import {render, screen} from '@testing-library/react-native';
import {Button} from './Button';

test('a button that is enabled again says so, which Android needs', () => {
  render(<Button title="Publish" disabled />);
  screen.rerender(<Button title="Publish" disabled={false} />);

  const {accessibilityState} = screen.getByRole('button').props;
  expect(accessibilityState.disabled).toBe(false);
});
