import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Option } from './option';

import { SPACING } from '@/constants/theme';

interface Props<Value> {
  title: string;
  options: (Option<Value> & { description?: string; leading?: ReactNode })[];
  value: Value;
  /** Called before `onClose` when the user selects an option. */
  onChange: (value: Value) => void;
  onClose: () => void;
  /** Further actions, under the options. */
  children?: ReactNode;
}

export function OptionDialog<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
  children,
}: Props<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    onClose();
  }

  return (
    <Dialog title={title} onDismiss={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectValue(option.value)}
              style={styles.option}
            >
              {option.leading}
              <View style={styles.text}>
                <Text variant="bodyStrong">{option.label}</Text>
                {option.description && (
                  <Text variant="label" color="textMuted">
                    {option.description}
                  </Text>
                )}
              </View>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={isSelected ? 'accentText' : 'inputBorder'}
              />
            </Touchable>
          );
        })}
      </View>
      {children}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 56,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flex: 1 },
});
