import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RobotArt } from '@/components/art/RobotArt';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useTheme } from '@/contexts/ThemeContext';
import { getSignalStrength, type NearbyRobot, type SignalStrength } from '@/lib/pairing';

const SIGNALS: Record<SignalStrength, { label: string; barCount: number }> = {
  strong: { label: 'Strong signal', barCount: 3 },
  fair: { label: 'Fair signal', barCount: 2 },
  weak: { label: 'Weak signal', barCount: 1 },
};
const BAR_HEIGHTS = [7, 12, 17];

interface Props {
  robots: NearbyRobot[];
  onSelect: (robot: NearbyRobot) => void;
}

export function NearbyRobotList({ robots, onSelect }: Props): ReactElement {
  return (
    <Section title="Nearby">
      <ListGroup>
        {robots.map((robot) => {
          const signal = SIGNALS[getSignalStrength(robot.rssi)];
          return (
            <ListRow
              key={robot.deviceId}
              leading={<RobotArt size={44} />}
              label={robot.name}
              description={signal.label}
              trailing={<SignalBars barCount={signal.barCount} />}
              onPress={() => onSelect(robot)}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}

function SignalBars({ barCount }: { barCount: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[
            styles.bar,
            { height, backgroundColor: index < barCount ? colors.accentText : colors.border },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: 5, borderRadius: 2 },
});
