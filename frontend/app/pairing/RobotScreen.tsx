import { formatDistance } from 'date-fns/formatDistance';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { NicknameField } from './NicknameField';
import { UnpairDialog } from './UnpairDialog';
import { useNicknameForm } from './useNicknameForm';

import type { RootScreenProps } from '@/app/navigation/routes';
import { UnsavedChangesDialog } from '@/components/UnsavedChangesDialog';
import { ConnectionChip } from '@/components/robot/ConnectionChip';
import { PairedRobotArt } from '@/components/robot/PairedRobotArt';
import { RobotNotice } from '@/components/robot/RobotNotice';
import { BackButton } from '@/components/ui/BackButton';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import { useNow } from '@/hooks/useNow';
import { useIsRobotConnected, useRobotStore } from '@/hooks/useRobot';
import type { Robot } from '@/lib/models';

const LAST_SEEN_REFRESH_INTERVAL_MS = 30_000;

export function RobotScreen({ navigation }: RootScreenProps<'Robot'>): ReactElement {
  const robot = useRobotStore((state) => state.robot);
  const isPaired = robot !== null;
  const showSnackbar = useShowSnackbar();
  const [isUnpairOpen, setIsUnpairOpen] = useState(false);
  const form = useNicknameForm(() => {
    Keyboard.dismiss();
    showSnackbar('Name saved');
  });

  useEffect(() => {
    if (!isPaired) navigation.goBack();
  }, [isPaired, navigation]);

  const hero = (
    <>
      <PairedRobotArt size={128} />
      <Text variant="title" color="onHeader" isCentered style={styles.nickname}>
        {robot?.nickname}
      </Text>
      <ConnectionChip />
    </>
  );
  return (
    <ScrollScreen title="Robot" headerLeft={<BackButton />} hero={hero}>
      <RobotNotice />
      <NicknameField form={form} />
      {form.hasChanges && (
        <Button label="Save name" isBusy={form.isSaving} onPress={form.submitForm} />
      )}
      {robot && <RobotDetails robot={robot} />}
      <Button
        label="Unpair robot"
        icon="unlink"
        variant="danger"
        onPress={() => setIsUnpairOpen(true)}
      />
      <UnsavedChangesDialog hasChanges={form.hasChanges && isPaired} />
      {isUnpairOpen && <UnpairDialog onClose={() => setIsUnpairOpen(false)} />}
    </ScrollScreen>
  );
}

function RobotDetails({ robot }: { robot: Robot }): ReactElement {
  const isConnected = useIsRobotConnected();
  const now = useNow(LAST_SEEN_REFRESH_INTERVAL_MS);
  const lastSeen = isConnected ? 'Now' : `${formatDistance(robot.lastSeenAt, now)} ago`;
  return (
    <ListGroup>
      <ListRow
        icon="battery-half-outline"
        label="Battery"
        value={`${robot.lastBatteryPct}%${isConnected ? '' : ' when last seen'}`}
      />
      <ListRow icon="time-outline" label="Last seen" value={lastSeen} />
      <ListRow icon="hardware-chip-outline" label="Firmware" value={robot.firmware} />
      <ListRow icon="barcode-outline" label="Serial number" value={robot.serialNumber} />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  nickname: { marginVertical: SPACING.sm },
});
