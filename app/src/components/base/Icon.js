import {useToneColor} from './surface';

/** `icon` is a component, such as `lucide-react-native/icons/heart`. */
export const Icon = ({
  icon: Glyph,
  size = 20,
  tone = 'main',
  filled,
  ...props
}) => {
  const color = useToneColor(tone);
  return (
    <Glyph
      aria-hidden
      size={size}
      color={color}
      {...(filled && {fill: color})}
      {...props}
    />
  );
};
