import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { TouchableProps } from './Touchable';

export type Option<Value> = Pick<TouchableProps, 'disabledReason'> & {
  value: Value;
  label: string;
  /** Shown in a segment that has no room for the label, which is still spoken. */
  short?: string;
  hint?: string;
  leading?: ReactNode;
};

export type ChoiceProps<Value> = {
  /** The spoken name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
};

export function ChoiceList<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option, index) => {
        const chosen = option.value === value;
        return (
          <ListRow
            key={index}
            role="radio"
            aria-checked={chosen}
            title={option.label}
            subtitle={option.hint}
            leading={option.leading}
            disabledReason={option.disabledReason}
            onPress={() => onChange(option.value)}
            trailing={
              <Icon
                name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                tone={chosen ? 'accent' : 'muted'}
              />
            }
          />
        );
      })}
    </View>
  );
}
