import {createContext, useContext} from 'react';
import {Text as NativeText, StyleSheet} from 'react-native';
import {maxFontScale, textStyles} from '../../theme';
import {useToneColor} from './surface';

const InsideText = createContext(false);

/** Inside another Text, it inherits the variant and tone that it doesn't set. */
export const Text = ({variant, tone, centred, style, children, ...props}) => {
  const nested = useContext(InsideText);
  const textStyle = styles[variant ?? (nested ? null : 'body')];
  const color = useToneColor(tone ?? (nested ? null : 'main'));

  const text = (
    <NativeText
      maxFontSizeMultiplier={textStyle && maxFontScale(textStyle)}
      style={[textStyle, color && {color}, centred && styles.centred, style]}
      {...props}>
      {children}
    </NativeText>
  );
  return typeof children === 'object' ? (
    <InsideText value={true}>{text}</InsideText>
  ) : (
    text
  );
};

const styles = StyleSheet.create({
  ...textStyles,
  centred: {textAlign: 'center'},
});
