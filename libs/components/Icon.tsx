import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Icons are decorative: the control around one carries the label. */
export function Icon({ name, color, size = 22 }: IconProps): ReactNode {
  return (
    <MaterialDesignIcons aria-hidden name={name} color={color} size={size} />
  );
}
