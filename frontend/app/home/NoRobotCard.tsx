import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RobotArt } from '@/components/art/RobotArt';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

export function NoRobotCard({ petName }: { petName: string }): ReactElement {
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  return (
    <Card>
      <EmptyState
        illustration={!isShortScreen && <RobotArt size={100} />}
        title="No robot yet"
        message={`Pair your robot and ${petName} can start playing.`}
      >
        <Button
          label="Pair robot"
          icon="bluetooth"
          onPress={() => navigation.navigate('PairRobot')}
        />
      </EmptyState>
    </Card>
  );
}
