import type { ReactElement } from 'react';

import { RobotArt } from '@/components/art/RobotArt';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { ThemeProvider } from '@/components/ui/ThemeProvider';

export function ErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <ThemeProvider>
      <ScrollScreen
        title="Pouncer"
        footer={<Button label="Retry" icon="refresh" onPress={onRetry} />}
      >
        <EmptyState
          illustration={<RobotArt size={160} face="worried" />}
          title="Something went wrong"
          message="Your pets and diaries are still on this phone. If Retry doesn’t help, check that the phone has free space and that Pouncer is up to date."
        />
      </ScrollScreen>
    </ThemeProvider>
  );
}
