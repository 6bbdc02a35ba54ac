import {decodeTrace} from '@equestrian/rules';
import Timer from 'lucide-react-native/icons/timer';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatDateAndTime} from '../../i18n';
import {
  averageSpeedFigure,
  distanceFigure,
  timeFigure,
} from '../../logic/rides/format';
import {colors, radii, spacing} from '../../theme';
import {Icon, Text} from '../base/index';
import {Figures} from './Figures';
import {PlainTrace} from './PlainTrace';

/** What a list shows of a ride, whether synced or waiting. */
export const RideSummary = ({ride, showHorse}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <View aria-hidden style={styles.thumbnail}>
          {ride.outline.length > 0 ? (
            <PlainTrace thumbnail lines={decodeTrace(ride.outline)} />
          ) : (
            <Icon icon={Timer} tone="inverse" />
          )}
        </View>
        <View style={styles.titles}>
          <Text variant="cardTitle">{formatDateAndTime(ride.startedAt)}</Text>
          {ride.rider && (
            <Text variant="small" tone="muted" numberOfLines={1}>
              {t('sharers.riddenBy', {name: ride.rider.displayName})}
            </Text>
          )}
          {showHorse && (
            <Text variant="small" tone="muted" numberOfLines={1}>
              {ride.horseName ?? t('rides.finish.noHorse')}
            </Text>
          )}
        </View>
      </View>
      <Figures
        variant="section"
        figures={{
          distance: distanceFigure(ride.distanceM),
          time: timeFigure(ride.durationSec),
          averageSpeed: averageSpeedFigure(ride),
        }}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {gap: spacing.md},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 52,
    borderRadius: radii.photo,
    backgroundColor: colors.darkPanel,
  },
  titles: {flex: 1},
});
