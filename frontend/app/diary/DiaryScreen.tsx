import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DiaryList } from './DiaryList';

import { PetSelector } from '@/components/PetSelector';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { usePet, usePets } from '@/hooks/usePets';

export function DiaryScreen(): ReactElement {
  const navigation = useNavigation();
  const hasSeveralPets = usePets().length > 1;
  const [filterPetId, setFilterPetId] = useState<string | null>(null);
  // The filter falls back to all pets when its pet is deleted.
  const filterPet = usePet(filterPetId);

  return (
    <Screen
      title="Diary"
      headerRight={
        <IconButton
          icon="images-outline"
          label="Gallery"
          onPress={() => navigation.navigate('Gallery')}
        />
      }
    >
      {hasSeveralPets && (
        <View style={styles.filter}>
          <PetSelector
            selectedPetId={filterPet?.id ?? null}
            onSelectPet={setFilterPetId}
            onSelectAll={() => setFilterPetId(null)}
          />
        </View>
      )}
      <DiaryList key={filterPet?.id} pet={filterPet} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
