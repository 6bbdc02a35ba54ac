import Svg, {Path} from 'react-native-svg';

/** Makes an icon, used like Lucide's, from filled paths on a 24-point grid. */
export const filledIcon =
  (...paths) =>
  ({size, color, ...props}) => (
    <Svg width={size} height={size} viewBox="0 0 24 24" {...props}>
      {paths.map(path => (
        <Path key={path} d={path} fill={color} fillRule="evenodd" />
      ))}
    </Svg>
  );
