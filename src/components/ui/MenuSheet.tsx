import { View } from 'react-native';
import Icon, { type IconName } from './Icon';
import ListRow from './ListRow';
import Sheet from './Sheet';

export type MenuAction = {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  /** Set it on every action of a menu that is a single choice. */
  isSelected?: boolean;
  onPress(): void;
};

type Props = {
  isOpen: boolean;
  onClose(): void;
  title: string;
  actions: MenuAction[];
};

export default function MenuSheet({ isOpen, onClose, title, actions }: Props) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <View>
        {actions.map(action => (
          <ListRow
            key={action.label}
            icon={action.icon}
            title={action.label}
            subtitle={action.description}
            isDestructive={action.isDestructive}
            role={action.isSelected === undefined ? 'button' : 'radio'}
            aria-checked={action.isSelected}
            trailing={action.isSelected ? <Icon name="check-bold" /> : null}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
