import type { ReactElement, ReactNode } from 'react';

import { PetAvatar } from './PetAvatar';
import { OptionDialog } from './ui/OptionDialog';

import { usePets } from '@/hooks/usePets';

interface Props {
  title: string;
  selectedPetId: string | null;
  onSelectPet: (petId: string) => void;
  onClose: () => void;
  /** Further actions, under the pets. */
  children?: ReactNode;
}

export function PetDialog({
  title,
  selectedPetId,
  onSelectPet,
  onClose,
  children,
}: Props): ReactElement {
  const options = usePets().map((pet) => ({
    label: pet.name,
    value: pet.id,
    leading: <PetAvatar pet={pet} size={40} />,
  }));
  return (
    <OptionDialog
      title={title}
      options={options}
      value={selectedPetId ?? ''}
      onChange={onSelectPet}
      onClose={onClose}
    >
      {children}
    </OptionDialog>
  );
}
