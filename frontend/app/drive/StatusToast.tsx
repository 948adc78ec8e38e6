import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StatusMessage } from './useStatusMessage';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { OVERLAY_COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/theme';

export function StatusToast({ text, tone }: StatusMessage): ReactElement {
  return (
    <View style={styles.toast}>
      <Icon name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'} color={tone} />
      <Text variant="labelStrong" maxFontSizeMultiplier={1.5} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    top: SPACING.sm,
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: OVERLAY_COLORS.border,
    backgroundColor: OVERLAY_COLORS.background,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
