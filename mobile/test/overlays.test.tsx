import {
  mockAndroidDialogDateChange,
  mockAndroidDialogDismissal,
} from '@react-native-community/datetimepicker/jest';
import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { DeviceDatePicker } from '../src/adapters/DeviceDatePicker';
import { Button, SearchInput, Sheet } from '../src/components/Common';
import { ConfirmProvider } from '../src/components/Layout/ConfirmProvider';
import { ToastHost } from '../src/components/Layout/ToastHost';
import { DISCARD_CONFIRMATION, useConfirm } from '../src/hooks/useConfirm';
import { showToast } from '../src/utils/toast';

const isAndroid = Platform.OS === 'android';

function renderInHosts(element) {
  render(
    <ToastHost>
      <ConfirmProvider>{element}</ConfirmProvider>
    </ToastHost>,
  );
}

function SheetWithDialog({ onAnswer }) {
  const [isOpen, setIsOpen] = useState(false);
  const confirmAction = useConfirm();
  return (
    <>
      <Button label="Open sheet" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Log time" onClose={() => setIsOpen(false)}>
          <Button label="Open dialog" onPress={() => confirmAction(DISCARD_CONFIRMATION).then(onAnswer)} />
        </Sheet>
      )}
    </>
  );
}

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

/** Role queries skip the elements that are hidden from screen readers. */
const listButtonLabels = () => screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);

/** Sends Android's back event, or VoiceOver's escape gesture. */
function sendBackEvent() {
  return act(async () => {
    if (isAndroid) DeviceEventEmitter.emit('hardwareBackPress');
    else fireEvent(screen.getByRole('heading'), 'accessibilityEscape');
  });
}

afterEach(() => jest.useRealTimers());

test('only the topmost overlay is accessible, and each back event closes one overlay', async () => {
  const onAnswer = jest.fn();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  renderInHosts(<SheetWithDialog onAnswer={onAnswer} />);
  await pressButton('Open sheet');
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  await pressButton('Open dialog');
  expect(listButtonLabels()).toEqual(['Close modal', 'Keep editing', 'Discard']);
  await sendBackEvent();
  expect(onAnswer.mock.calls).toEqual([[false]]);
  expect(listButtonLabels()).toEqual(['Close', 'Open dialog']);
  await sendBackEvent();
  expect(listButtonLabels()).toEqual(['Open sheet']);
});

test('the backdrop closes a sheet, except during the double tap that opened it', () => {
  jest.useFakeTimers();
  const onClose = jest.fn();
  renderInHosts(<Sheet title="Log time" onClose={onClose} />);
  for (const expectedCallCount of [0, 1]) {
    act(() => jest.advanceTimersByTime(200));
    fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));
    expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
  }
});

test('the confirm button resolves the dialog to true', async () => {
  const onAnswer = jest.fn();
  renderInHosts(<SheetWithDialog onAnswer={onAnswer} />);
  for (const label of ['Open sheet', 'Open dialog', 'Discard']) await pressButton(label);
  expect(onAnswer.mock.calls).toEqual([[true]]);
});

test("a toast's action is an accessibility element of its own, and hides the toast", async () => {
  const onPress = jest.fn();
  renderInHosts(null);
  act(() => showToast('Task deleted', { action: { label: 'Undo', onPress } }));
  // VoiceOver merges the descendants of this accessible wrapper of toastify.
  expect(screen.getByTestId('toast-container')).toBeEmptyElement();
  await pressButton('Undo');
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Task deleted')).toBeNull();
});

test('a search input shows typed text before `value` arrives, and follows a later `value`', () => {
  const createInput = (value) => <SearchInput label="Search" value={value} onChangeText={() => {}} />;
  render(createInput(''));
  fireEvent.changeText(screen.getByLabelText('Search'), 'an');
  expect(screen.getByLabelText('Search')).toHaveDisplayValue('an');
  for (const value of ['an', '']) screen.rerender(createInput(value));
  expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
});

describe('the date picker', () => {
  const pickedDate = new Date(2027, 2, 31, 23, 30);

  function renderPicker() {
    const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
    renderInHosts(<DeviceDatePicker title="Due date" value="2027-03-01" {...handlers} />);
    return handlers;
  }

  test('reports the picked date in the local time zone, and closes', async () => {
    if (isAndroid) mockAndroidDialogDateChange(pickedDate);
    const { onSelect, onClose } = renderPicker();
    if (!isAndroid) {
      const nativeEvent = { timestamp: pickedDate.getTime() };
      fireEvent(screen.UNSAFE_getByProps({ displayIOS: 'inline' }), 'change', { nativeEvent });
      await pressButton('Done');
    }
    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
    expect(onSelect.mock.calls).toEqual([['2027-03-31']]);
  });

  test('reports no date when it is dismissed', async () => {
    if (isAndroid) mockAndroidDialogDismissal();
    const { onSelect, onClose } = renderPicker();
    if (!isAndroid) await pressButton('Close');
    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
    expect(onSelect).not.toHaveBeenCalled();
  });
});
