import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BACKGROUNDS = { white: 'bg-white', purple: 'bg-purple-100', gray: 'bg-gray-100', none: '' };

export function IconButton({ icon, color, background = 'white', children, ...props }) {
  const opacityClassName = props.disabled ? 'opacity-40' : '';
  return (
    <Touchable
      className={`h-12 w-12 items-center justify-center rounded-full ${BACKGROUNDS[background]} ${opacityClassName}`}
      {...props}
    >
      <Icon name={icon} color={color} />
      {children}
    </Touchable>
  );
}
