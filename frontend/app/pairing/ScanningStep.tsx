import type { ReactElement } from 'react';

import { NearbyRobotList } from './NearbyRobotList';
import { PairingStep } from './PairingStep';

import { useNow } from '@/hooks/useNow';
import type { Timestamp } from '@/lib/models';
import type { NearbyRobot } from '@/lib/pairing';

interface Props {
  robots: NearbyRobot[];
  deadline: Timestamp;
  onSelect: (robot: NearbyRobot) => void;
}

export function ScanningStep({ robots, deadline, onSelect }: Props): ReactElement {
  const remainingSec = Math.max(0, Math.round((deadline - useNow(1000)) / 1000));
  const hasRobots = robots.length > 0;
  const instruction = hasRobots ? 'Tap yours to connect.' : 'Switch it on and keep it close.';
  return (
    <PairingStep
      isPulsing
      title="Looking for your robot…"
      message={`${instruction} ${remainingSec} s left.`}
    >
      {hasRobots && <NearbyRobotList robots={robots} onSelect={onSelect} />}
    </PairingStep>
  );
}
