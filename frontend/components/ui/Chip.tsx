import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

import { TONES, type Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export interface ChipProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** A status label. It is not a control. */
export function Chip({ label, icon, tone }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { text, surface } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[surface] }]}>
      <Icon name={icon} size={14} color={text} />
      <Text variant="captionStrong" color={text} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs + 1,
    borderRadius: RADIUS.pill,
  },
});
