import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Config from 'react-native-config';
import {GoogleTrace} from './GoogleTrace';
import {PlainTrace} from './PlainTrace';

// Google's map stops the app if it is shown without a key.
const Trace = Config.GOOGLE_MAPS_API_KEY ? GoogleTrace : PlainTrace;

/**
 * Fills its parent with a route: one list of `[lat, lng]` for each segment.
 * Only an `interactive` one can be moved.
 */
export const RideMap = memo(({lines, interactive}) => {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('rides.route')}
      style={[StyleSheet.absoluteFill, !interactive && styles.still]}>
      <Trace lines={lines} />
    </View>
  );
});

const styles = StyleSheet.create({
  // Android's map ignores this on itself, and would keep the page from scrolling.
  still: {pointerEvents: 'none'},
});
