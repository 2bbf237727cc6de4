import {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';

import type {DateTimePickerOptions} from '../DateTimePicker';

function openDialog(props: AndroidNativeProps): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...props,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

function clampDate(date: Date, {maximumDate}: DateTimePickerOptions): Date {
  return maximumDate && date > maximumDate ? maximumDate : date;
}

/** Android has no combined dialog, so `datetime` asks for the date and then for the time. */
export async function openAndroidDateTimeDialog(
  options: DateTimePickerOptions,
): Promise<Date | null> {
  const date = await openDialog({...options, mode: 'date'});
  if (date === null || options.mode === 'date') {
    return date;
  }
  const dateTime = await openDialog({mode: 'time', value: date});
  // The time dialog has no limits of its own.
  return dateTime && clampDate(dateTime, options);
}
