import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { overlayStyles } from './overlayStyles';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { OVERLAY_COLORS } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useHaptic } from '@/hooks/useHaptic';
import { useSetting } from '@/hooks/useSetting';
import { CONTROL_LAYOUT_LABELS, CONTROL_LAYOUTS, type ControlLayout } from '@/lib/settings';

export function LayoutToggle(): ReactElement {
  const [layout, setLayout] = useSetting('controlLayout');
  const triggerHaptic = useHaptic();

  function selectLayout(selectedLayout: ControlLayout): void {
    triggerHaptic();
    setLayout(selectedLayout);
  }

  return (
    <View role="tablist" aria-label="Control layout" style={[overlayStyles.pill, styles.toggle]}>
      {CONTROL_LAYOUTS.map((value) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === layout}
          onPress={() => selectLayout(value)}
          style={styles.segment}
        >
          <View style={[styles.face, value === layout && styles.selectedFace]}>
            <Text
              variant="labelStrong"
              color={value === layout ? 'onAccent' : 'text'}
              maxFontSizeMultiplier={1.3}
            >
              {CONTROL_LAYOUT_LABELS[value]}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 290,
    marginTop: SPACING.sm,
  },
  segment: { flex: 1, height: MIN_TOUCH_SIZE, padding: 3 },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  selectedFace: { backgroundColor: OVERLAY_COLORS.text },
});
