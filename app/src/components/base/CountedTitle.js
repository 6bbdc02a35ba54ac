import {formatCount} from '../../i18n';
import {Text} from './Text';

export const CountedTitle = ({title, count, ...props}) => (
  <Text role="heading" {...props}>
    {title}
    {count > 0 && <Text tone="muted"> {formatCount(count)}</Text>}
  </Text>
);
