import AtSign from 'lucide-react-native/icons/at-sign';
import {FormField} from './FormField';

/** A form's `handle`, lower-cased as it is typed. */
export const HandleField = props => (
  <FormField
    name="handle"
    icon={AtSign}
    transform={text => text.toLowerCase()}
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);
