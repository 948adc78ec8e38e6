import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActivePlayCard } from '@/components/robot/ActivePlayCard';
import { RobotCard } from '@/components/robot/RobotCard';
import { RobotNotice } from '@/components/robot/RobotNotice';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';
import { usePlayStatus } from '@/hooks/useRobot';

export function RobotActions(): ReactElement {
  const navigation = useNavigation();
  const playRoute = usePlayStatus() === 'running' ? 'PlayRunning' : 'PlaySetup';
  return (
    <View style={styles.stack}>
      <ActivePlayCard />
      <RobotCard onPress={() => navigation.navigate('Robot')} />
      <RobotNotice />
      <View style={styles.buttons}>
        <Button
          label="Play mode"
          icon="play"
          style={styles.button}
          onPress={() => navigation.navigate(playRoute)}
        />
        <Button
          label="Drive"
          icon="game-controller"
          variant="secondary"
          style={styles.button}
          onPress={() => navigation.navigate('Drive')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  button: { flexGrow: 1, minWidth: '47%', minHeight: 60 },
});
