import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {setDate, setHours} from 'date-fns';

import {openAndroidDateTimeDialog} from './openAndroidDateTimeDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn()},
}));

const OPTIONS = {mode: 'datetime', value: new Date('2026-04-29T07:30')};

function mockDaySelection(dayOfMonth) {
  DateTimePickerAndroid.open.mockImplementationOnce(({value, onValueChange}) =>
    onValueChange({}, setDate(value, dayOfMonth)),
  );
}

function mockHourSelection(hour) {
  DateTimePickerAndroid.open.mockImplementationOnce(({value, onValueChange}) =>
    onValueChange({}, setHours(value, hour)),
  );
}

beforeEach(() => {
  DateTimePickerAndroid.open.mockReset().mockImplementation(({onDismiss}) => onDismiss());
});

it('combines the selected date and time', async () => {
  mockDaySelection(12);
  mockHourSelection(18);

  await expect(openAndroidDateTimeDialog(OPTIONS)).resolves.toEqual(new Date('2026-04-12T18:30'));
});

it.each([
  ['date', ['date']],
  ['datetime', ['date', 'time']],
])('opens for the mode %s the dialogs %j', async (mode, expected) => {
  mockDaySelection(12);

  await openAndroidDateTimeDialog({...OPTIONS, mode});

  expect(DateTimePickerAndroid.open.mock.calls.map(([props]) => props.mode)).toEqual(expected);
});

it('limits the time to maximumDate', async () => {
  mockDaySelection(29);
  mockHourSelection(18);

  const date = await openAndroidDateTimeDialog({...OPTIONS, maximumDate: OPTIONS.value});

  expect(date).toEqual(new Date('2026-04-29T07:30'));
});

it('resolves with null when the date dialog is dismissed', async () => {
  await expect(openAndroidDateTimeDialog(OPTIONS)).resolves.toBeNull();
});

it('resolves with null when the time dialog is dismissed', async () => {
  mockDaySelection(12);

  await expect(openAndroidDateTimeDialog(OPTIONS)).resolves.toBeNull();
});

it('rejects when a dialog cannot open', async () => {
  DateTimePickerAndroid.open.mockImplementation(({onError}) => onError(new Error('No activity')));

  await expect(openAndroidDateTimeDialog(OPTIONS)).rejects.toThrow('No activity');
});
