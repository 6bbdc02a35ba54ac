import {Text} from './Text';

const initialOf = name =>
  (name.match(/[\p{L}\p{N}]/u)?.[0] ?? [...name][0] ?? '').toUpperCase();

/** Stands in for a missing picture, so it is sized by its box alone. */
export const Initial = ({name, boxSize, color}) => {
  const fontSize = Math.round(boxSize * 0.42);
  return (
    <Text
      variant="bodyStrong"
      allowFontScaling={false}
      style={{color, fontSize, lineHeight: Math.round(fontSize * 1.25)}}>
      {initialOf(name)}
    </Text>
  );
};
