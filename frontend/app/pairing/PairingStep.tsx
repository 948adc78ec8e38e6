import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { RobotBeacon, type RobotBeaconProps } from './RobotBeacon';

import { BackButton } from '@/components/ui/BackButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

interface Props extends RobotBeaconProps {
  title: string;
  message: string;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The layout of each state of Pair robot. */
export function PairingStep({ title, message, footer, children, ...beacon }: Props): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  // A pulsing picture stays at the top, so that it does not move when a robot appears below it.
  const isCentered = !children && !beacon.isPulsing;
  return (
    <ScrollScreen title="Pair robot" headerLeft={<BackButton />} footer={footer}>
      <View style={isCentered && styles.centered}>
        <EmptyState illustration={<RobotBeacon {...beacon} />} title={title} message={message} />
      </View>
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1 },
});
