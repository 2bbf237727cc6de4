import {Icon} from '../atoms/Icon';
import {ListRow, type ListRowProps} from './ListRow';

export function OptionRow({isSelected, ...rowProps}: ListRowProps & {isSelected: boolean}) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      accessory={isSelected && <Icon name="check" color="link" />}
      {...rowProps}
    />
  );
}
