import { View } from 'react-native';
import { shadows } from '@/constants/theme';
import { Touchable } from './Touchable';

const SPACINGS = { none: '', compact: 'gap-2 p-5', regular: 'gap-4 p-5', rows: 'px-5 py-2' };

/** A white card, or a purple one if `isHero`. With `onPress`, the whole card is one button. */
export function Card({ isHero = false, spacing = 'regular', className = '', style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      className={`rounded-3xl ${isHero ? 'bg-purple-700' : 'bg-white'} ${SPACINGS[spacing]} ${className}`}
      style={[{ boxShadow: shadows.card }, style]}
      {...props}
    />
  );
}
