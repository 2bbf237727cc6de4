import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

import type {InlineDateTimePickerProps} from '@platform/DateTimePicker';

export function BrowserDateTimePicker(props: InlineDateTimePickerProps) {
  const {mode, value, maximumDate, accentColor, colorScheme, onChange} = props;
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm";
  return (
    <input
      required
      type={mode === 'date' ? 'date' : 'datetime-local'}
      aria-label={props.accessibilityLabel}
      defaultValue={format(value, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      style={{accentColor, colorScheme}}
      className="date-time-picker"
      onChange={({target}) => target.validity.valid && onChange(parseISO(target.value))}
    />
  );
}
