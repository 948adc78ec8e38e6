import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACCENT_LABELS, COLOR_SCHEME_LABELS } from './appearanceLabels';

import { PlayScene } from '@/components/art/PlayScene';
import { BackButton } from '@/components/ui/BackButton';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ACCENT_NAMES, createColors, type AccentName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useSelectedPet } from '@/hooks/usePets';
import { useSetting } from '@/hooks/useSetting';
import { COLOR_SCHEME_PREFERENCES } from '@/lib/settings';

const SCHEME_OPTIONS = COLOR_SCHEME_PREFERENCES.map((value) => ({
  value,
  label: COLOR_SCHEME_LABELS[value],
}));

export function AppearanceScreen(): ReactElement {
  const [pet] = useSelectedPet();
  const [colorScheme, setColorScheme] = useSetting('colorScheme');
  return (
    <ScrollScreen
      title="Appearance"
      headerLeft={<BackButton />}
      hero={pet && <PlayScene species={pet.species} size={150} />}
    >
      <Section title="Theme">
        <SegmentedControl
          label="Theme"
          options={SCHEME_OPTIONS}
          value={colorScheme}
          onChange={setColorScheme}
        />
      </Section>
      <Section title="Accent colour">
        <Card role="radiogroup" aria-label="Accent colour" style={styles.swatches}>
          {ACCENT_NAMES.map((name) => (
            <AccentSwatch key={name} name={name} />
          ))}
        </Card>
      </Section>
    </ScrollScreen>
  );
}

function AccentSwatch({ name }: { name: AccentName }): ReactElement {
  const { scheme } = useTheme();
  const [accent, setAccent] = useSetting('accent');
  const isSelected = name === accent;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => setAccent(name)}
      style={styles.swatch}
    >
      <View style={[styles.disc, { backgroundColor: createColors(scheme, name).accent }]}>
        {isSelected && <Icon name="checkmark" size={26} color="onAccent" />}
      </View>
      <Text variant={isSelected ? 'labelStrong' : 'label'}>{ACCENT_LABELS[name]}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: SPACING.sm,
  },
  swatch: { alignItems: 'center', gap: SPACING.sm },
  disc: {
    width: 52,
    height: 52,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
