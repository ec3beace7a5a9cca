import Ionicons from '@expo/vector-icons/Ionicons';
import type { Tone } from '@/constants/colours';
import { usePalette } from '@/lib/theme/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; tone?: Tone; colour?: string };

/** Never spoken: the control or text beside it carries the name. */
export function Icon({ name, size = 20, tone = 'text', colour }: Props) {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={colour ?? palette[tone]} />;
}
