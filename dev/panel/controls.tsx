import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, Text, View } from 'react-native';

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function PanelText({ children }: { children: ReactNode }): ReactElement {
  return <Text style={styles.text}>{children}</Text>;
}

interface ButtonProps {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function PanelButton({ label, isSelected, onPress }: ButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={[styles.button, isSelected && styles.selectedButton]}
    >
      <PanelText>{label}</PanelText>
    </Pressable>
  );
}

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function PanelSwitch({ label, value, onChange }: ControlProps<boolean>): ReactElement {
  return (
    <View style={styles.switchRow}>
      <PanelText>{label}</PanelText>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </View>
  );
}

export function PanelChoice<Value extends string | number>({
  label,
  value,
  options,
  onChange,
}: ControlProps<Value> & { options: readonly Value[] }): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.choice}>
      <PanelText>{label}</PanelText>
      <View style={styles.options}>
        {options.map((option) => (
          <PanelButton
            key={option}
            label={String(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  title: { color: '#7CC8EE', fontSize: 15, fontWeight: '700' },
  text: { color: '#F1F6F9', fontSize: 13, fontVariant: ['tabular-nums'] },
  button: {
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: 6,
    backgroundColor: '#2E3B44',
  },
  selectedButton: { backgroundColor: '#0E6794' },
  switchRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  choice: { gap: 4 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
});
