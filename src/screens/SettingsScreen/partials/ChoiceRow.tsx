import {useState} from 'react';

import type {IconName} from '@components/atoms/Icon';
import {ListRow} from '@components/molecules/ListRow';
import {OptionSheet, type SheetOption} from '@components/organisms/OptionSheet';

interface ChoiceRowProps<Value> {
  title: string;
  icon: IconName;
  options: SheetOption<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** Shows the selected option, and opens a sheet with all of them. */
export function ChoiceRow<Value extends string>({icon, ...sheetProps}: ChoiceRowProps<Value>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {title, options, selectedValue} = sheetProps;
  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        tint="amber"
        value={options.find(option => option.value === selectedValue)?.title}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OptionSheet onClose={() => setIsSheetOpen(false)} {...sheetProps} />}
    </>
  );
}
