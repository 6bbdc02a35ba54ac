import {radii} from '../../theme';
import {Chip} from '../base/Chip';
import {HorsePhoto} from './HorsePhoto';

/** A Chip with the horse's picture. It needs only `name` and `photo`. */
export const HorseChip = ({horse, tinted, ...props}) => (
  <Chip
    title={horse.name}
    tinted={tinted}
    leading={
      <HorsePhoto horse={horse} size={tinted ? 24 : 28} radius={radii.pill} />
    }
    {...props}
  />
);
