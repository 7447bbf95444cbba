import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT = MaterialCommunityIcons.font;

interface Props {
  name: IconName;
  color: string;
  size?: number;
}

/** Decoration only: whatever holds it carries the label. */
export function Icon({ name, color, size = 24 }: Props): ReactElement {
  return <MaterialCommunityIcons name={name} color={color} size={size} aria-hidden />;
}
