import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';

import { PetAvatar } from './PetAvatar';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { usePets } from '@/hooks/usePets';

/** Leaves part of the previous option in view, which shows that the row scrolls. */
const SCROLL_MARGIN = 64;

interface Props {
  /** Null selects "All". */
  selectedPetId: string | null;
  onSelectPet: (petId: string) => void;
  /** Adds an "All" option. */
  onSelectAll?: () => void;
}

/** A row of the user's pets. It scrolls to the screen's edges, through the screen padding. */
export function PetSelector({ selectedPetId, onSelectPet, onSelectAll }: Props): ReactElement {
  const pets = usePets();
  const scrollView = useRef<ScrollView>(null);
  const [offsetsByPetId, setOffsetsByPetId] = useState<Record<string, number>>({});
  const selectedOffset = offsetsByPetId[selectedPetId ?? ''] ?? 0;
  useEffect(() => {
    scrollView.current?.scrollTo({ x: Math.max(selectedOffset - SCROLL_MARGIN, 0) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="radiogroup"
      aria-label="Pet"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {onSelectAll && (
        <PetOption label="All" isSelected={selectedPetId === null} onPress={onSelectAll} />
      )}
      {pets.map((pet) => (
        <PetOption
          key={pet.id}
          label={pet.name}
          avatar={<PetAvatar pet={pet} size={34} />}
          isSelected={pet.id === selectedPetId}
          onPress={() => onSelectPet(pet.id)}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetsByPetId((offsets) => ({ ...offsets, [pet.id]: layout.x }))
          }
        />
      ))}
    </ScrollView>
  );
}

interface PetOptionProps extends Pick<ViewProps, 'onLayout'> {
  label: string;
  avatar?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

function PetOption({ label, avatar, isSelected, onPress, onLayout }: PetOptionProps): ReactElement {
  const { colors } = useTheme();
  const appearance = isSelected
    ? { backgroundColor: colors.accentSurface, borderColor: colors.accentText }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      onLayout={onLayout}
      style={[styles.option, appearance]}
    >
      {avatar}
      <Text
        variant="labelStrong"
        numberOfLines={1}
        style={[styles.label, !avatar && styles.labelAlone]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.screen },
  row: { paddingHorizontal: SPACING.screen, gap: SPACING.sm },
  option: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  label: { maxWidth: 180, marginLeft: SPACING.sm, marginRight: 10 },
  labelAlone: { marginLeft: 14, marginRight: 14 },
});
