import { useEffect, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { overlayStyles } from './overlayStyles';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { OVERLAY_COLORS } from '@/constants/colors';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';

export type CardAction = Pick<
  ComponentProps<typeof Button>,
  'label' | 'onPress' | 'variant' | 'icon' | 'isBusy'
>;

interface Props {
  art?: ReactNode;
  title: string;
  text: string;
  actions?: CardAction[];
}

/** A message over the camera preview. It is not modal, so the shutter and the header stay usable. */
export function StageCard({ art, title, text, actions = [] }: Props): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={[overlayStyles.pill, styles.card]}>
      {art}
      <Text
        role="heading"
        variant={art ? 'title' : 'heading'}
        isCentered
        maxFontSizeMultiplier={1.5}
      >
        {title}
      </Text>
      <Text variant="label" color="textMuted" isCentered maxFontSizeMultiplier={1.5}>
        {text}
      </Text>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} {...action} style={styles.action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 310,
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: SPACING.screen,
    backgroundColor: OVERLAY_COLORS.background,
  },
  actions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    marginTop: SPACING.sm,
  },
  action: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE },
});
