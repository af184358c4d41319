import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../themes/ThemeProvider';
import type { ColorName } from '../tokens/colors';
import { icons, type IconName } from './icons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control that contains it provides the accessible name. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  const LucideIcon = icons[name];
  return (
    <View aria-hidden>
      <LucideIcon size={size} color={colors[color]} strokeWidth={2.2} />
    </View>
  );
}
