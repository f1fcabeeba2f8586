import { View } from 'react-native';
import type { IconName } from './Icon';
import ListRow from './ListRow';
import Sheet from './Sheet';

export type MenuAction = {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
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
            trailing={null}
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
