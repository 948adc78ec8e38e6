import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Field, InputBox } from './Field';
import { Icon } from './Icon';
import { OptionPicker } from './OptionPicker';
import { Text } from './Text';
import type { Option } from './option';

interface Props<Value> {
  label: string;
  hint?: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string | number>({
  hint,
  ...pickerProps
}: Props<Value>): ReactElement {
  const { label, options, value } = pickerProps;
  return (
    <Field label={label} hint={hint}>
      <OptionPicker {...pickerProps}>
        <InputBox style={styles.box}>
          <Text style={styles.value}>
            {options.find((option) => option.value === value)?.label}
          </Text>
          <Icon name="chevron-down" color="textMuted" />
        </InputBox>
      </OptionPicker>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 14 },
  value: { flex: 1 },
});
