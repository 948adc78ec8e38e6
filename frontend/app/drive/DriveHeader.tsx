import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { overlayStyles } from './overlayStyles';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/colors';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useBatteryPct, useRobotStore } from '@/hooks/useRobot';
import { useSetting } from '@/hooks/useSetting';
import { hasSpeedLimit } from '@/lib/driveMixing';
import { getRobotStatus, type RobotStatus } from '@/lib/robotStatus';

export function DriveHeader({ onEditSpeedLimit }: { onEditSpeedLimit: () => void }): ReactElement {
  const navigation = useNavigation();
  const [layout] = useSetting('controlLayout');
  return (
    <View style={styles.header}>
      <View style={overlayStyles.pill}>
        <IconButton icon="close" label="Close" color="text" onPress={() => navigation.goBack()} />
      </View>
      <ConnectionPill />
      <View style={styles.slot}>
        {hasSpeedLimit(layout) && <SpeedLimitButton onPress={onEditSpeedLimit} />}
      </View>
    </View>
  );
}

function ConnectionPill(): ReactElement {
  const batteryPct = useBatteryPct();
  const appearances: Record<RobotStatus, { label: string; icon: IconName; color: ColorName }> = {
    connected: { label: `Connected · ${batteryPct}%`, icon: 'bluetooth', color: 'success' },
    lowBattery: { label: `Low battery · ${batteryPct}%`, icon: 'warning', color: 'warning' },
    scanning: { label: 'Scanning', icon: 'radio', color: 'warning' },
    disconnected: { label: 'Disconnected', icon: 'moon', color: 'warning' },
  };
  const { label, icon, color } = appearances[useRobotStore(getRobotStatus)];
  return (
    <View style={[overlayStyles.pill, styles.connection]}>
      <Icon name={icon} size={16} color={color} />
      <Text
        variant="labelStrong"
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={styles.connectionLabel}
      >
        {label}
      </Text>
    </View>
  );
}

function SpeedLimitButton({ onPress }: { onPress: () => void }): ReactElement {
  const [speedLimitPct] = useSetting('speedLimitPct');
  const isLimited = speedLimitPct < 100;
  return (
    <Touchable
      aria-label={`Speed limit: ${speedLimitPct}%`}
      onPress={onPress}
      style={[overlayStyles.pill, styles.slot]}
    >
      <Icon name="speedometer-outline" size={isLimited ? 16 : 24} />
      {isLimited && (
        <Text variant="captionStrong" maxFontSizeMultiplier={1} style={styles.speedLimit}>
          {speedLimitPct}%
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  slot: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  connection: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  connectionLabel: { flexShrink: 1 },
  speedLimit: { lineHeight: 14 },
});
