import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useBatteryPct, useIsRobotConnected } from '@/hooks/useRobot';
import { isBatteryTooLowToPlay } from '@/lib/robot';

const FULL_ICON_MIN_PCT = 70;

export function BatteryLevel(): ReactElement | null {
  const batteryPct = useBatteryPct();
  const isConnected = useIsRobotConnected();
  if (batteryPct === undefined) return null;

  const level = isConnected ? `${batteryPct}%` : `was ${batteryPct}%`;
  return (
    <View style={styles.row}>
      <Icon name={getBatteryIcon(batteryPct)} size={18} color="textMuted" />
      <Text variant="label" color="textMuted" isTabular aria-label={`Battery ${level}`}>
        {level}
      </Text>
    </View>
  );
}

function getBatteryIcon(batteryPct: number): IconName {
  if (isBatteryTooLowToPlay(batteryPct)) return 'battery-dead';
  return batteryPct < FULL_ICON_MIN_PCT ? 'battery-half' : 'battery-full';
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
