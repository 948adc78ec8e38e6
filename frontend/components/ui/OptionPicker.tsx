import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Touchable } from './Touchable';
import type { Option } from './option';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface Props<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** The closed control. It must be opaque. */
  children: ReactNode;
}

/** Opens the platform's picker when `children` is pressed. */
export function OptionPicker<Value extends string | number>(props: Props<Value>): ReactElement {
  return Platform.OS === 'ios' ? <WheelPicker {...props} /> : <DropdownPicker {...props} />;
}

function WheelPicker<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  children,
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Touchable aria-label={label} aria-valuetext={selectedLabel} onPress={() => setIsOpen(true)}>
        {children}
      </Touchable>
      {isOpen && (
        <Dialog title={label} onDismiss={() => setIsOpen(false)}>
          <Picker
            selectedValue={value}
            onValueChange={(item) => onChange(item)}
            itemStyle={{ color: colors.text }}
          >
            {renderItems(options)}
          </Picker>
          <Button label="Done" onPress={() => setIsOpen(false)} />
        </Dialog>
      )}
    </>
  );
}

/** The dropdown cannot be styled, so it lies under `children` and receives the touches. */
function DropdownPicker<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  children,
}: Props<Value>): ReactElement {
  return (
    <View>
      <View style={styles.dropdownClip}>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          onValueChange={(_item, index) => onChange(options[index]?.value ?? value)}
          style={styles.dropdown}
        >
          {renderItems(options)}
        </Picker>
      </View>
      <View aria-hidden style={styles.face}>
        {children}
      </View>
    </View>
  );
}

function renderItems<Value extends string | number>(options: Option<Value>[]): ReactElement[] {
  return options.map(({ label, value }) => <Picker.Item key={value} label={label} value={value} />);
}

const styles = StyleSheet.create({
  dropdownClip: { position: 'absolute', inset: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  dropdown: { height: '100%' },
  face: { pointerEvents: 'none' },
});
