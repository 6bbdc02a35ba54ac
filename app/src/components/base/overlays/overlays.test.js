import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {OverlayHost, Sheet, useActionMenu, useConfirm} from '..';

const QUESTION = {title: 'Delete Maple?', confirmLabel: 'Delete'};

let confirm;
let showMenu;

const Overlays = ({sheet = false}) => {
  confirm = useConfirm();
  showMenu = useActionMenu();
  return (
    <>
      <Sheet visible={sheet} title="Horse" onClose={() => {}} />
      <OverlayHost />
    </>
  );
};

const press = name => fireEvent.press(screen.getByRole('button', {name}));
// A sheet slides away, and its removal then starts a second wait.
const settle = async () => {
  await act(() => jest.advanceTimersByTimeAsync(250));
  await act(() => jest.advanceTimersByTimeAsync(250));
};
const modals = () => screen.UNSAFE_queryAllByType(Modal);

function ask() {
  const answered = jest.fn();
  act(() => {
    confirm(QUESTION).then(answered);
  });
  return answered;
}

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  await settle();
  jest.useRealTimers();
});

test.each([
  ['Delete', true],
  ['Cancel', false],
  ['Close', false],
])('%s answers %s once the dialog has gone', async (button, answer) => {
  render(<Overlays />);
  const answered = ask();
  press(button);
  await act(() => jest.advanceTimersByTimeAsync(50));
  expect(answered).not.toHaveBeenCalled();
  await settle();
  expect(answered).toHaveBeenCalledWith(answer);
  expect(modals()).toHaveLength(0);
});

test('a question asked over a sheet is presented from inside it', async () => {
  render(<Overlays sheet />);
  const answered = ask();
  const [sheet, dialog] = modals();
  expect(sheet.findAllByType(Modal)).toContain(dialog);
  press('Delete');
  await settle();
  expect(answered).toHaveBeenCalledWith(true);
});

test('a question waits for a sheet that is leaving', async () => {
  render(<Overlays sheet />);
  screen.rerender(<Overlays />);
  const answered = ask();
  expect(screen.queryByText(QUESTION.title)).toBeNull();
  await settle();
  expect(modals()).toHaveLength(1);
  press('Delete');
  await settle();
  expect(answered).toHaveBeenCalledWith(true);
});

test('a menu runs its action once, after it has gone', async () => {
  render(<Overlays />);
  const onPress = jest.fn();
  act(() => {
    showMenu({actions: [false, {label: 'Share', onPress}]});
  });
  press('Share');
  press('Share');
  expect(onPress).not.toHaveBeenCalled();
  await settle();
  expect(onPress).toHaveBeenCalledTimes(1);
});
