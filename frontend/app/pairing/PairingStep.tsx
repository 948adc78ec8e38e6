import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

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

/** The layout of each state of Pair robot. The picture keeps its position from state to state. */
export function PairingStep({ title, message, footer, children, ...beacon }: Props): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <ScrollScreen title="Pair robot" headerLeft={<BackButton />} footer={footer}>
      <View>
        <EmptyState illustration={<RobotBeacon {...beacon} />} title={title} message={message} />
      </View>
      {children}
    </ScrollScreen>
  );
}
