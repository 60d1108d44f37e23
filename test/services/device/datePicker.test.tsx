import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Sheet } from '@/components/Sheet';
import { datePicker } from '@/services/device/datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));

const isAndroid = Platform.OS === 'android';

function openDialog() {
  const onClose = jest.fn();
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <datePicker.Dialog
        isOpen
        mode="date"
        title="Expiry date"
        value={new Date(2027, 0, 8)}
        onClose={onClose}
      />
    </SafeAreaInsetsContext>,
  );
  const pickerProps = isAndroid
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0]
    : jest.mocked(DateTimePicker).mock.lastCall?.[0];
  return { onClose, pickerProps };
}

test('reports the confirmed date', () => {
  const { onClose, pickerProps } = openDialog();
  const date = new Date(2027, 5, 15);

  act(() =>
    pickerProps?.onValueChange?.(
      { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } },
      date,
    ),
  );
  if (!isAndroid) fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onClose.mock.calls).toEqual([[date]]);
});

test('reports no date after a cancellation', () => {
  const { onClose, pickerProps } = openDialog();

  if (isAndroid) pickerProps?.onDismiss?.();
  else fireEvent(screen.UNSAFE_getByType(Sheet), 'close');

  expect(onClose.mock.calls).toEqual([[]]);
});

if (isAndroid) {
  test('reports no date when the dialog fails to open', () => {
    const { onClose } = openDialog();

    jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onError?.(new Error('no activity'));

    expect(onClose.mock.calls).toEqual([[]]);
  });
}
