import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size: number;
  color: string;
}

/** Decorative: the control that contains it carries the accessibility label. */
export function Icon(props: IconProps): ReactElement {
  return <Feather aria-hidden {...props} />;
}
