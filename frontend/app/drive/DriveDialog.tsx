import type { ReactElement } from 'react';

import { PetDialog } from '@/components/PetDialog';
import { OptionDialog } from '@/components/ui/OptionDialog';
import { useSelectedPet } from '@/hooks/usePets';
import { useSetting } from '@/hooks/useSetting';
import { SPEED_LIMITS_PCT, type SpeedLimitPct } from '@/lib/settings';

const SPEED_LIMIT_DESCRIPTIONS: Record<SpeedLimitPct, string> = {
  50: 'Slow, for a pet that’s shy of the robot',
  75: 'A steady chase',
  100: 'Full speed',
};

const SPEED_LIMIT_OPTIONS = SPEED_LIMITS_PCT.map((value) => ({
  value,
  label: `${value}%`,
  description: SPEED_LIMIT_DESCRIPTIONS[value],
}));

export type DriveDialogName = 'speedLimit' | 'pet';

interface Props {
  name: DriveDialogName;
  onClose: () => void;
}

export function DriveDialog({ name, onClose }: Props): ReactElement {
  const [speedLimitPct, setSpeedLimitPct] = useSetting('speedLimitPct');
  const [pet, selectPet] = useSelectedPet();

  switch (name) {
    case 'speedLimit':
      return (
        <OptionDialog
          title="Speed limit"
          options={SPEED_LIMIT_OPTIONS}
          value={speedLimitPct}
          onChange={setSpeedLimitPct}
          onClose={onClose}
        />
      );
    case 'pet':
      return (
        <PetDialog
          title="Who’s in the photos?"
          selectedPetId={pet?.id ?? null}
          onSelectPet={selectPet}
          onClose={onClose}
        />
      );
  }
}
