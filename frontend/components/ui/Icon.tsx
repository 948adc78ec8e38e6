import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT = Ionicons.font;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** A decorative icon. The control or text beside it carries the screen-reader label. */
export function Icon({ name, size = 20, color = 'text', style }: Props): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} style={style} aria-hidden />;
}
