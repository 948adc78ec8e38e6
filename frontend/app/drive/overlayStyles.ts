import { StyleSheet } from 'react-native';

import { OVERLAY_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/theme';

export const overlayStyles = StyleSheet.create({
  /** A translucent pill that keeps its content legible over any camera image. */
  pill: {
    backgroundColor: OVERLAY_COLORS.surface,
    borderColor: OVERLAY_COLORS.border,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.pill,
  },
  knob: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: OVERLAY_COLORS.text,
    borderRadius: RADIUS.pill,
  },
  locked: { opacity: 0.4 },
});
