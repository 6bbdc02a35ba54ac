import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'zustand';
import {forgetLink, incomingLink} from '../../logic/shares/incoming';

/** Opens a shared link above the screen of the tab in front, so nothing typed there is lost. */
export const IncomingLinks = ({navigation}) => {
  const {shareKey} = useStore(incomingLink);
  const isInFront = useIsFocused();
  useEffect(() => {
    if (shareKey && isInFront) {
      forgetLink();
      navigation.push('OpenLink', {shareKey});
    }
  }, [shareKey, isInFront, navigation]);
  return null;
};
