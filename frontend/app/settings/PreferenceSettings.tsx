import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { COLOR_SCHEME_LABELS } from './appearanceLabels';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { OptionDialog } from '@/components/ui/OptionDialog';
import { Section } from '@/components/ui/Section';
import { Switch } from '@/components/ui/Switch';
import { useSetting } from '@/hooks/useSetting';
import { CONTROL_LAYOUT_LABELS, CONTROL_LAYOUTS, type ControlLayout } from '@/lib/settings';

const LAYOUT_DESCRIPTIONS: Record<ControlLayout, string> = {
  joystick: 'One stick, for one thumb',
  throttle: 'A throttle and a steering slider',
  button: 'Hold to go, and a steering slider',
};

const LAYOUT_OPTIONS = CONTROL_LAYOUTS.map((value) => ({
  value,
  label: CONTROL_LAYOUT_LABELS[value],
  description: LAYOUT_DESCRIPTIONS[value],
}));

export function PreferenceSettings(): ReactElement {
  const navigation = useNavigation();
  const [isVibrationEnabled, setIsVibrationEnabled] = useSetting('isVibrationEnabled');
  const [controlLayout, setControlLayout] = useSetting('controlLayout');
  const [colorScheme] = useSetting('colorScheme');
  const [isLayoutDialogOpen, setIsLayoutDialogOpen] = useState(false);

  return (
    <Section title="Preferences">
      <ListGroup>
        <ListRow
          icon="phone-portrait-outline"
          label="Vibration"
          trailing={
            <Switch label="Vibration" isOn={isVibrationEnabled} onChange={setIsVibrationEnabled} />
          }
        />
        <ListRow
          icon="game-controller-outline"
          label="Control layout"
          value={CONTROL_LAYOUT_LABELS[controlLayout]}
          onPress={() => setIsLayoutDialogOpen(true)}
        />
        <ListRow
          icon="color-palette-outline"
          label="Appearance"
          value={COLOR_SCHEME_LABELS[colorScheme]}
          onPress={() => navigation.navigate('Appearance')}
        />
      </ListGroup>
      {isLayoutDialogOpen && (
        <OptionDialog
          title="Control layout"
          options={LAYOUT_OPTIONS}
          value={controlLayout}
          onChange={setControlLayout}
          onClose={() => setIsLayoutDialogOpen(false)}
        />
      )}
    </Section>
  );
}
