import type {ComponentType} from 'react';

export interface DateTimePickerOptions {
  mode: 'date' | 'datetime';
  value: Date;
  maximumDate?: Date;
}

export interface InlineDateTimePickerProps extends DateTimePickerOptions {
  accessibilityLabel: string;
  accentColor: string;
  colorScheme: 'light' | 'dark';
  languageTag: string;
  onChange(value: Date): void;
}

/** Android shows system dialogs. iOS provides a control that the app places in its own sheet. */
export type DateTimePicker =
  | {presentation: 'dialog'; openDialog(options: DateTimePickerOptions): Promise<Date | null>}
  | {presentation: 'inline'; InlinePicker: ComponentType<InlineDateTimePickerProps>};
