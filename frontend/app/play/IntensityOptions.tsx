import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { INTENSITY_LABELS } from '@/lib/intensity';
import { INTENSITIES, type Intensity } from '@/lib/models';

const DETAILS: Record<Intensity, { icon: IconName; description: string }> = {
  gentle: { icon: 'leaf', description: 'Slow rolls for shy or older pets' },
  normal: { icon: 'tennisball', description: 'Darts, hides and waits' },
  active: { icon: 'flash', description: 'Fast chases for big energy' },
};

interface Props {
  value: Intensity;
  onChange: (intensity: Intensity) => void;
}

export function IntensityOptions({ value, onChange }: Props): ReactElement {
  const { colors } = useTheme();
  const selectedColors = { backgroundColor: colors.accentSurface, borderColor: colors.accentText };
  return (
    <View role="radiogroup" aria-label="Intensity" style={styles.group}>
      {INTENSITIES.map((intensity) => {
        const isSelected = intensity === value;
        const { icon, description } = DETAILS[intensity];
        return (
          <Card
            key={intensity}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(intensity)}
            style={isSelected ? [styles.selectedOption, selectedColors] : styles.option}
          >
            <ListRow
              leading={<IconTile icon={icon} background={isSelected ? 'surface' : undefined} />}
              label={INTENSITY_LABELS[intensity]}
              description={description}
              trailing={isSelected && <Icon name="checkmark-circle" size={24} color="accentText" />}
            />
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  option: { paddingVertical: 1, paddingHorizontal: SPACING.md + 1 },
  // The padding absorbs the thicker border, so that the content does not move.
  selectedOption: { borderWidth: 2, paddingVertical: 0, paddingHorizontal: SPACING.md },
});
