import {radii} from '../../theme';
import {Photo, sizeToFill} from '../base/Photo';

/** A horse's square picture, or its initial. */
export const HorsePhoto = ({horse, size, radius = radii.photo}) => (
  <Photo
    photo={horse.photo}
    name={horse.name}
    size={sizeToFill(size)}
    style={{width: size, height: size, borderRadius: radius}}
  />
);
