import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import type { ColorName } from '@/constants/colors';
import { useColors } from '@/hooks/use-theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({ name, size = 20, color = 'ink' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
