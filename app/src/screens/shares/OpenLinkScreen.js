import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {QueryState, Screen, ScreenHeader} from '../../components/base';
import {useShareTarget} from '../../hooks/shares/useShares';
import {targetScreen} from '../../logic/shares/targets';

/** Gives way to what a shared link leads to, or says why it cannot. */
export const OpenLinkScreen = ({navigation, route}) => {
  const query = useShareTarget(route.params.shareKey);
  const target = query.data;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (target && isFocused) {
      navigation.replace(...targetScreen(target));
    }
  }, [target, isFocused, navigation]);

  return (
    <Screen>
      <ScreenHeader back />
      <QueryState inset query={query} />
    </Screen>
  );
};
