import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { PetPhotoField } from './PetPhotoField';
import type { PetForm } from './usePetForm';

import { DateField } from '@/components/ui/DateField';
import { FormTextField } from '@/components/ui/FormTextField';
import { SelectField } from '@/components/ui/SelectField';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useToday } from '@/hooks/useToday';
import { SPECIES } from '@/lib/models';
import { SPECIES_LABELS } from '@/lib/petForm';

const SPECIES_OPTIONS = SPECIES.map((value) => ({ value, label: SPECIES_LABELS[value] }));
const BREED_EXAMPLES = { cat: 'British Shorthair', dog: 'Beagle', other: 'Dwarf rabbit' };

export function PetFields({ form }: { form: PetForm }): ReactElement {
  const { control } = form;
  const today = useToday();
  const isCompact = useIsCompact();
  const species = useController({ control, name: 'species' }).field;
  const photo = useController({ control, name: 'photo' }).field;
  const birthDate = useController({ control, name: 'birthDate' });

  return (
    <>
      <PetPhotoField species={species.value} photo={photo.value} onChange={photo.onChange} />
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <SelectField
        label="Species"
        options={SPECIES_OPTIONS}
        value={species.value}
        onChange={species.onChange}
      />
      <FormTextField
        control={control}
        name="breed"
        label="Breed (optional)"
        placeholder={`e.g. ${BREED_EXAMPLES[species.value]}`}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
      />
      <View style={[styles.pair, !isCompact && styles.row]}>
        <View style={!isCompact && styles.column}>
          <DateField
            label="Birth date (optional)"
            value={birthDate.field.value}
            maximumDate={today}
            error={birthDate.fieldState.error?.message}
            onChange={birthDate.field.onChange}
          />
        </View>
        <View style={!isCompact && styles.column}>
          <FormTextField
            control={control}
            name="weightKg"
            label="Weight (optional)"
            aria-label="Weight in kilograms (optional)"
            inputMode="decimal"
            returnKeyType="done"
            trailing={
              <Text variant="label" color="textMuted" aria-hidden style={styles.unit}>
                kg
              </Text>
            }
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { columnGap: SPACING.md, rowGap: SPACING.lg },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  unit: { marginRight: 13 },
});
