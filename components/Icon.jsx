import Ionicons from '@expo/vector-icons/Ionicons';
import { foregroundColors } from '@/constants/theme';

/** A decorative Ionicon. Its control or its neighboring text carries the meaning. */
export function Icon({ name, size = 24, color = 'default' }) {
  return <Ionicons name={name} size={size} color={foregroundColors[color]} aria-hidden />;
}
