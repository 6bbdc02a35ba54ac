import FastImage from '@d11/react-native-fast-image';
import {useEffect, useRef} from 'react';
import {useKeptHorses} from './useKeptHorses';

/** A private horse's photo stays on the phone only while you keep the horse. The library cannot drop just one. */
export function useForgetPrivatePhotos() {
  const horses = useKeptHorses();
  const before = useRef(horses);
  useEffect(() => {
    const ids = new Set(horses.map(({id}) => id));
    if (before.current.some(each => each.photo?.private && !ids.has(each.id))) {
      FastImage.clearMemoryCache();
      FastImage.clearDiskCache();
    }
    before.current = horses;
  }, [horses]);
}
