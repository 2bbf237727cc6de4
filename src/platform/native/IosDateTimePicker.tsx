import DateTimePicker from '@react-native-community/datetimepicker';
import {StyleSheet} from 'react-native';

import type {InlineDateTimePickerProps} from '../DateTimePicker';

export function IosDateTimePicker({
  colorScheme,
  languageTag,
  onChange,
  ...pickerProps
}: InlineDateTimePickerProps) {
  return (
    <DateTimePicker
      {...pickerProps}
      display="spinner"
      locale={languageTag}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
