import type { ReactElement } from 'react';

import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { useRemainingSec } from '@/hooks/useRobot';
import { formatCountdown } from '@/lib/countdown';

const FONT_SIZE_RATIO = 0.23;

export function CountdownRing({
  size,
  plannedMin,
}: {
  size: number;
  plannedMin: number;
}): ReactElement {
  const remainingSec = useRemainingSec();
  const fontSize = size * FONT_SIZE_RATIO;
  return (
    <ProgressRing size={size} progress={remainingSec / (plannedMin * 60)}>
      <Text
        role="timer"
        variant="display"
        color="onHeader"
        isTabular
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.15 }}
      >
        {formatCountdown(remainingSec)}
      </Text>
      <Text variant="labelStrong" color="onHeader" maxFontSizeMultiplier={1.3}>
        left of {plannedMin} min
      </Text>
    </ProgressRing>
  );
}
