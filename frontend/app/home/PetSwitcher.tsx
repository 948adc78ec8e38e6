import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PetDialog } from '@/components/PetDialog';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useSelectedPet } from '@/hooks/usePets';
import type { Pet } from '@/lib/models';

/** A longer name does not fit one line in the display size. */
const DISPLAY_NAME_MAX_LENGTH = 12;

export function PetSwitcher({ pet }: { pet: Pet }): ReactElement {
  const navigation = useNavigation();
  const [, selectPet] = useSelectedPet();
  const [isOpen, setIsOpen] = useState(false);

  function openPets(): void {
    setIsOpen(false);
    navigation.navigate('Pets');
  }

  return (
    <>
      <Touchable
        aria-label={`${pet.name}, switch pet`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text
          variant={pet.name.length > DISPLAY_NAME_MAX_LENGTH ? 'title' : 'display'}
          color="onHeader"
          isCentered
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          {pet.name}
        </Text>
        <Icon name="chevron-down" color="onHeader" />
      </Touchable>
      {isOpen && (
        <PetDialog
          title="Your pets"
          selectedPetId={pet.id}
          onSelectPet={selectPet}
          onClose={() => setIsOpen(false)}
        >
          <Button label="Add or edit pets" variant="secondary" icon="paw" onPress={openPets} />
        </PetDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    marginBottom: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  name: { flexShrink: 1 },
});
