import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BatteryLevel } from './BatteryLevel';
import { ConnectionChip } from './ConnectionChip';
import { PairedRobotArt } from './PairedRobotArt';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useRobotNickname, useRobotStore } from '@/hooks/useRobot';

export function RobotCard({ onPress }: { onPress?: () => void }): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <RobotSummary />
    </Card>
  );
}

interface SummaryProps {
  /** The line under the robot's name. */
  detail?: 'battery' | 'firmware';
}

/** The paired robot's picture, name and connection chip, as one row. */
export function RobotSummary({ detail = 'battery' }: SummaryProps): ReactElement {
  const nickname = useRobotNickname();
  const firmware = useRobotStore(({ robot }) => robot?.firmware);
  return (
    <View style={styles.summary}>
      <PairedRobotArt size={52} />
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant="bodyStrong">{nickname}</Text>
          {detail === 'battery' ? (
            <BatteryLevel />
          ) : (
            <Text variant="label" color="textMuted">
              Firmware {firmware}
            </Text>
          )}
        </View>
        <ConnectionChip />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  text: { flexShrink: 1 },
});
