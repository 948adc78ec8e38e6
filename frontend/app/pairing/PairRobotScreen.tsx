import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ConnectionFailedStep, NothingFoundStep } from './FailureSteps';
import { NearbyRobotList } from './NearbyRobotList';
import { PairedStep } from './PairedStep';
import { PairingStep } from './PairingStep';
import { PermissionDeniedStep, PermissionNeededStep } from './PermissionSteps';
import { ScanningStep } from './ScanningStep';

import { Button } from '@/components/ui/Button';
import { useUserServices } from '@/contexts/ServicesContext';

export function PairRobotScreen(): ReactElement {
  const { pairing, pairingStore } = useUserServices().robot;
  const state = useStore(pairingStore);
  useEffect(() => {
    pairing.start();
    return pairing.stop;
  }, [pairing]);

  switch (state.status) {
    case 'preparing':
      return (
        <PairingStep isPulsing title="Getting ready…" message="Checking Bluetooth on your phone." />
      );
    case 'permissionNeeded':
      return <PermissionNeededStep {...state} onContinue={pairing.requestPermission} />;
    case 'permissionDenied':
      return <PermissionDeniedStep {...state} />;
    case 'bluetoothOff':
      return (
        <PairingStep
          face="asleep"
          badge={{ icon: 'bluetooth', tone: 'warning' }}
          title="Turn on Bluetooth"
          message="Switch it on in your phone’s settings. The search then starts by itself."
        />
      );
    case 'locationServicesOff':
      return (
        <PairingStep
          face="asleep"
          badge={{ icon: 'location', tone: 'warning' }}
          title="Turn on Location"
          message="This version of Android finds Bluetooth devices only while Location is on. Switch it on in Quick Settings, then scan again."
          footer={<Button label="Scan again" icon="refresh" onPress={pairing.start} />}
        />
      );
    case 'unsupported':
      return (
        <PairingStep
          face="worried"
          badge={{ icon: 'close', tone: 'danger' }}
          title="This phone can’t connect"
          message="The robot needs Bluetooth Low Energy, which this phone doesn’t have. Sign in on another phone to pair it."
        />
      );
    case 'scanning':
      return <ScanningStep {...state} onSelect={pairing.connect} />;
    case 'scanFinished':
      return (
        <PairingStep
          title="Choose your robot"
          message="Tap it to connect. The closest has the strongest signal."
          footer={
            <Button label="Scan again" icon="refresh" variant="secondary" onPress={pairing.start} />
          }
        >
          <NearbyRobotList robots={state.robots} onSelect={pairing.connect} />
        </PairingStep>
      );
    case 'nothingFound':
      return <NothingFoundStep onScan={pairing.start} />;
    case 'scanFailed':
      return (
        <PairingStep
          face="worried"
          badge={{ icon: 'alert', tone: 'danger' }}
          title="The search didn’t work"
          message="Turn Bluetooth off and on, then scan again."
          footer={<Button label="Scan again" icon="refresh" onPress={pairing.start} />}
        />
      );
    case 'connecting':
      return (
        <PairingStep
          isPulsing
          badge={{ icon: 'bluetooth', tone: 'accent' }}
          title="Connecting…"
          message={`Your phone may ask to pair with ${state.robot.name}. Accept to continue.`}
          footer={<Button label="Cancel" variant="secondary" onPress={pairing.start} />}
        />
      );
    case 'connectionFailed':
      return (
        <ConnectionFailedStep
          failure={state.failure}
          onRetry={() => pairing.connect(state.robot)}
          onScan={pairing.start}
        />
      );
    case 'confirmingMove':
      return (
        <PairingStep
          badge={{ icon: 'people', tone: 'warning' }}
          title="Move this robot to you?"
          message={`${state.robot.name} is paired with another account on this phone. Moving it unpairs it there. That account keeps its diary and stats.`}
          footer={
            <>
              <Button label="Move to my account" onPress={pairing.confirmMove} />
              <Button label="Choose another robot" variant="text" onPress={pairing.start} />
            </>
          }
        />
      );
    case 'paired':
      return <PairedStep />;
  }
}
