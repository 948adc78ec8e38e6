import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PairingStep } from './PairingStep';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { PairingFailure } from '@/lib/pairing';

export function NothingFoundStep({ onScan }: { onScan: () => void }): ReactElement {
  return (
    <PairingStep
      face="asleep"
      badge={{ icon: 'search', tone: 'neutral' }}
      title="No robot found"
      message="Check these, then scan again."
      footer={<Button label="Scan again" icon="refresh" onPress={onScan} />}
    >
      {/* The body has no control, so this is what a keyboard focuses to scroll it. */}
      <View tabIndex={0}>
        <ListGroup>
          <ListRow icon="power" label="Switch it on" description="Charge it if it won’t wake." />
          <ListRow icon="walk" label="Move closer" description="The same room is best." />
          <ListRow
            icon="phone-portrait-outline"
            label="Close Pouncer on other phones"
            description="It talks to one phone at a time."
          />
        </ListGroup>
      </View>
    </PairingStep>
  );
}

const FAILURES: Record<PairingFailure, { title: string; message: string }> = {
  unreachable: {
    title: 'Couldn’t connect',
    message: 'Keep the robot close and switched on. Another phone may be connected to it.',
  },
  unknownProtocol: {
    title: 'Update the app to use this robot',
    message: 'It has newer software than this version of Pouncer supports.',
  },
  saveFailed: {
    title: 'Couldn’t save your robot',
    message: 'Check your phone’s free space and try again.',
  },
};

interface ConnectionFailedProps {
  failure: PairingFailure;
  onRetry: () => void;
  onScan: () => void;
}

export function ConnectionFailedStep({
  failure,
  onRetry,
  onScan,
}: ConnectionFailedProps): ReactElement {
  const canRetry = failure !== 'unknownProtocol';
  return (
    <PairingStep
      face="worried"
      badge={{ icon: 'alert', tone: 'danger' }}
      {...FAILURES[failure]}
      footer={
        <>
          {canRetry && <Button label="Try again" onPress={onRetry} />}
          <Button label="Scan again" variant={canRetry ? 'text' : 'secondary'} onPress={onScan} />
        </>
      }
    />
  );
}
