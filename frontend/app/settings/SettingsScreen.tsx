import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AccountActions } from './AccountActions';
import { PreferenceSettings } from './PreferenceSettings';
import { RobotSettings } from './RobotSettings';

import { AccountBanner } from '@/app/auth/AccountBanner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { usePets } from '@/hooks/usePets';
import packageJson from '@/package.json';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const petCount = usePets().length;
  return (
    <ScrollScreen title="Settings">
      <AccountBanner />
      <RobotSettings />
      <PreferenceSettings />
      <Section title="General">
        <ListGroup>
          <ListRow
            icon="paw-outline"
            label="Pets"
            value={String(petCount)}
            onPress={() => navigation.navigate('Pets')}
          />
          <ListRow
            icon="archive-outline"
            label="Backup and export"
            onPress={() => navigation.navigate('Backup')}
          />
          <ListRow
            icon="help-circle-outline"
            label="Help"
            onPress={() => navigation.navigate('Help')}
          />
        </ListGroup>
      </Section>
      <AccountActions />
      <Text variant="caption" color="textMuted" isCentered>
        Pouncer {packageJson.version}
      </Text>
    </ScrollScreen>
  );
}
