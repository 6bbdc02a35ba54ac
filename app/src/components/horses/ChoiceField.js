import {useImperativeHandle, useRef} from 'react';
import {useController} from 'react-hook-form';
import {View} from 'react-native';
import {spacing} from '../../theme';
import {FieldFrame} from '../base/FieldFrame';

/**
 * A FieldFrame round `children(field, error)`, for what is chosen rather than
 * typed. It takes no focus, so its error scrolls `scrollRef` to it instead.
 */
export const ChoiceField = ({control, name, scrollRef, children, ...props}) => {
  const {field, fieldState} = useController({control, name});
  const frame = useRef(null);

  useImperativeHandle(field.ref, () => ({
    focus() {
      const scroller = scrollRef?.current;
      if (scroller) {
        frame.current.measureLayout(scroller.getInnerViewRef(), (_x, y) =>
          scroller.scrollTo({y: Math.max(0, y - spacing.lg)}),
        );
      }
    },
  }));

  return (
    <View ref={frame}>
      <FieldFrame error={fieldState.error} {...props}>
        {children(field, fieldState.error)}
      </FieldFrame>
    </View>
  );
};
