import type {ReactNode} from 'react';
import {View} from 'react-native';

import {DividedList} from '../molecules/DividedList';
import type {ListRowProps} from '../molecules/ListRow';
import {OptionRow} from '../molecules/OptionRow';
import {BottomSheet} from './BottomSheet';

export interface SheetOption<Value> extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tint' | 'disabled'
> {
  value: Value;
}

interface OptionSheetProps<Value> {
  title: string;
  options: SheetOption<Value>[];
  selectedValue: Value | undefined;
  onSelect(value: Value): void;
  onClose(): void;
  /** Shown below the options. */
  children?: ReactNode;
}

/** Picks one of a few options, then closes. */
export function OptionSheet<Value extends string | null>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
  children,
}: OptionSheetProps<Value>) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        <DividedList>
          {options.map(({value, ...rowProps}) => (
            <OptionRow
              key={String(value)}
              isSelected={value === selectedValue}
              onPress={() => {
                onClose();
                onSelect(value);
              }}
              {...rowProps}
            />
          ))}
        </DividedList>
      </View>
      {children}
    </BottomSheet>
  );
}
