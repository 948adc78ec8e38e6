import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

import { TONES, type Tone } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export interface NoticeProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline message. Screen readers announce the `danger` and `warning` tones. */
export function Notice({ text, title, tone = 'accent', icon, action }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const toneColors = TONES[tone];
  const isAlert = tone === 'danger' || tone === 'warning';
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      aria-live={isAlert ? 'polite' : undefined}
      style={[styles.notice, { backgroundColor: colors[toneColors.surface] }]}
    >
      <Icon
        name={icon ?? (isAlert ? 'alert-circle' : 'information-circle')}
        color={toneColors.text}
      />
      <View style={styles.content}>
        {title && <Text variant="labelStrong">{title}</Text>}
        <Text variant="label">{text}</Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="labelStrong" color={toneColors.text}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: SPACING.md, borderRadius: RADIUS.input },
  content: { flex: 1, gap: 2 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginVertical: -SPACING.sm },
});
