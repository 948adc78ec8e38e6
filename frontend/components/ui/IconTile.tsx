import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';

import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface Props {
  icon: IconName;
  background?: ColorName;
}

export function IconTile({ icon, background = 'accentSurface' }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={22} color="accentText" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
