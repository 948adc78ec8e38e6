import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { UnpairDialog } from '@/app/pairing/UnpairDialog';
import { RobotArt } from '@/components/art/RobotArt';
import { RobotSummary } from '@/components/robot/RobotCard';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useIsRobotPaired } from '@/hooks/useRobot';

export function RobotSettings(): ReactElement {
  const navigation = useNavigation();
  const isRobotPaired = useIsRobotPaired();
  const [isUnpairOpen, setIsUnpairOpen] = useState(false);

  return (
    <>
      {isRobotPaired ? (
        <ListGroup>
          <RobotSummary detail="firmware" />
          <ListRow
            icon="information-circle-outline"
            label="Name and details"
            onPress={() => navigation.navigate('Robot')}
          />
          <ListRow
            icon="unlink-outline"
            label="Unpair robot"
            onPress={() => setIsUnpairOpen(true)}
          />
        </ListGroup>
      ) : (
        <ListGroup>
          <ListRow
            leading={<RobotArt size={52} face="asleep" />}
            label="Pair robot"
            description="No robot is paired"
            onPress={() => navigation.navigate('PairRobot')}
          />
        </ListGroup>
      )}
      {isUnpairOpen && <UnpairDialog onClose={() => setIsUnpairOpen(false)} />}
    </>
  );
}
