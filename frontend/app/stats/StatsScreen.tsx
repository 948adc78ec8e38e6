import { useState, type ReactElement } from 'react';

import { PetStats } from './PetStats';
import { RANGE_LABELS } from './rangeLabels';

import { PetSelector } from '@/components/PetSelector';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSelectedPet } from '@/hooks/usePets';
import type { StatsRange } from '@/lib/stats';

const RANGE_OPTIONS = (['week', 'month', 'year'] as const).map((value) => ({
  label: RANGE_LABELS[value],
  value,
}));

export function StatsScreen(): ReactElement | null {
  const [pet, selectPet] = useSelectedPet();
  const [range, setRange] = useState<StatsRange>('week');
  if (!pet) return null;

  return (
    <ScrollScreen title="Stats">
      <PetSelector selectedPetId={pet.id} onSelectPet={selectPet} />
      <SegmentedControl label="Range" options={RANGE_OPTIONS} value={range} onChange={setRange} />
      <PetStats pet={pet} range={range} />
    </ScrollScreen>
  );
}
