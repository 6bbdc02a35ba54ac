import {useController} from 'react-hook-form';
import {View} from 'react-native';
import {spacing} from '../../theme';
import {Chip} from '../base/Chip';
import {ChipRow} from '../base/ChipRow';
import {FormField} from '../base/FormField';

/** Free text, with `suggest(text)` as chips beneath until one has been taken. */
export const SuggestingField = ({control, name, suggest, ...props}) => {
  const {field} = useController({control, name});
  const suggestions = suggest(field.value);

  return (
    <View>
      <FormField
        control={control}
        name={name}
        autoCorrect={false}
        autoCapitalize="sentences"
        {...props}
      />
      {suggestions.length > 0 && !suggestions.includes(field.value) && (
        <ChipRow bleed={spacing.formGutter}>
          {suggestions.map(word => (
            <Chip
              tinted
              key={word}
              title={word}
              onPress={() => field.onChange(word)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
};
