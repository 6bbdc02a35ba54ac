import {Switch} from 'react-native';
import {colors} from '../../theme';
import {ListRow} from './ListRow';

/** A ListRow with the system's switch beside it. */
export const SwitchRow = ({title, value, onChange, ...props}) => (
  <ListRow
    title={title}
    action={
      <Switch
        aria-label={title}
        value={value}
        onValueChange={onChange}
        trackColor={{false: colors.outline, true: colors.brand}}
        thumbColor={colors.card}
      />
    }
    {...props}
  />
);
