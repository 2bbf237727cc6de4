import {DividedList} from '../molecules/DividedList';
import {ListRow, type ListRowProps} from '../molecules/ListRow';
import {BottomSheet} from './BottomSheet';

interface ActionSheetProps {
  title: string;
  actions: (ListRowProps & {onPress(): void})[];
  onClose(): void;
}

/** A menu. It closes before the chosen action runs. */
export function ActionSheet({title, actions, onClose}: ActionSheetProps) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <DividedList>
        {actions.map(action => (
          <ListRow
            key={action.title}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </DividedList>
    </BottomSheet>
  );
}
