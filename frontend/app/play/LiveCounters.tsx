import type { ReactElement } from 'react';

import { Stat, StatCard } from '@/components/ui/StatCard';
import { usePlayStore, useRunningPlayField } from '@/hooks/useRobot';
import type { PlayCounters } from '@/lib/models';
import { formatDistance, formatDuration } from '@/lib/quantities';

/** Each counter subscribes by itself, so that it re-renders only when its text changes. */
export function LiveCounters(): ReactElement {
  return (
    <StatCard>
      <InteractionCounter />
      <FormattedCounter field="activeSec" format={formatDuration} label="active" />
      <FormattedCounter field="distanceM" format={formatDistance} label="travelled" />
    </StatCard>
  );
}

function InteractionCounter(): ReactElement {
  const interactions = useRunningPlayField('interactions') ?? 0;
  return <Stat value={String(interactions)} label={interactions === 1 ? 'pounce' : 'pounces'} />;
}

interface FormattedCounterProps {
  field: keyof PlayCounters;
  format: (value: number) => string;
  label: string;
}

function FormattedCounter({ field, format, label }: FormattedCounterProps): ReactElement {
  const value = usePlayStore(({ play }) =>
    format(play.status === 'running' ? play.playSession[field] : 0),
  );
  return <Stat value={value} label={label} />;
}
