import { Fragment } from 'react';
import { View } from 'react-native';
import type { FlagReason } from '../../api/generated';
import { FLAG_REASON_VALUES, FLAG_REASONS } from '../../config/moderation';
import Divider from '../ui/Divider';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';

type Props = {
  value: FlagReason | undefined;
  onChange(reason: FlagReason): void;
};

export default function FlagReasonPicker({ value, onChange }: Props) {
  return (
    <View role="radiogroup" aria-label="Reason">
      {FLAG_REASON_VALUES.map((reason, index) => {
        const { label, description, icon } = FLAG_REASONS[reason];
        const isSelected = reason === value;
        return (
          <Fragment key={reason}>
            {index > 0 && <Divider />}
            <ListRow
              role="radio"
              aria-checked={isSelected}
              icon={icon}
              title={label}
              subtitle={description}
              trailing={
                <Icon
                  name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                  size={24}
                  color={isSelected ? 'text' : 'inputBorder'}
                />
              }
              onPress={() => onChange(reason)}
            />
          </Fragment>
        );
      })}
    </View>
  );
}
