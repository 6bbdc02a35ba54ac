import {useIsFocused} from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Route from 'lucide-react-native/icons/route';
import Square from 'lucide-react-native/icons/square';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet, View} from 'react-native';
import {RiderIcon} from '../../assets/icons';
import {useRecorder} from '../../hooks/rides/useRecorder';
import {
  distanceFigure,
  speedFigure,
  timeFigure,
} from '../../logic/rides/format';
import {spacing} from '../../theme';
import {Badge, Button, EmptyState, Figure, haptics, Text} from '../base/index';
import {Figures} from './Figures';
import {FinishRideSheet} from './FinishRideSheet';
import {RideCard} from './RideCard';
import {RideMap} from './RideMap';

/** The ride in progress, with its controls. */
export const LiveRideCard = () => {
  const {t} = useTranslation();
  const recorder = useRecorder({live: useIsFocused()});
  const [finishing, setFinishing] = useState(false);
  const {status, problem, hasFix} = recorder;
  const recording = status === 'recording';
  const underWay = recording || status === 'paused';
  const note = problem ?? (recording && !hasFix ? 'noFix' : null);

  const felt = action => () => {
    haptics.tap();
    action();
  };
  const stop = () => {
    recorder.pause();
    setFinishing(true);
  };

  return (
    <RideCard map={<LiveMap recorder={recorder} underWay={underWay} />}>
      {underWay && <LiveFigures recorder={recorder} />}
      {underWay ? (
        <View style={styles.controls}>
          <Button
            variant={recording ? 'quiet' : 'blue'}
            icon={recording ? Pause : Play}
            title={t(recording ? 'rides.pause' : 'rides.resume')}
            onPress={felt(recording ? recorder.pause : recorder.start)}
            style={styles.control}
          />
          <Button
            variant="white"
            icon={Square}
            title={t('rides.stop')}
            onPress={felt(stop)}
            style={styles.control}
          />
        </View>
      ) : (
        <Button
          icon={Play}
          title={t('rides.start')}
          disabled={status === 'loading'}
          onPress={felt(recorder.start)}
        />
      )}
      {note && note !== 'denied' && (
        <Text centred role="status" variant="small" tone="warning">
          {t(`rides.notes.${note}`)}
        </Text>
      )}
      <FinishRideSheet
        visible={finishing}
        recorder={recorder}
        onClose={() => setFinishing(false)}
      />
    </RideCard>
  );
};

const LiveFigures = ({recorder: {status, elapsedMs, totals, speed}}) => {
  const {t} = useTranslation();
  return (
    <>
      <View style={styles.clock}>
        <Figure label={t('rides.time')} {...timeFigure(elapsedMs / 1000)} />
        <Badge
          tone={status === 'recording' ? 'success' : 'warning'}
          title={t(`rides.status.${status}`)}
        />
      </View>
      <Figures
        columns={2}
        figures={{
          distance: distanceFigure(totals.distanceM),
          speed: speedFigure(speed),
        }}
      />
    </>
  );
};

const LiveMap = ({recorder: {problem, trace}, underWay}) => {
  const {t} = useTranslation();
  const lines = trace();

  if (problem === 'denied') {
    return (
      <EmptyState
        compact
        icon={MapPinOff}
        title={t('rides.denied.title')}
        message={t('rides.denied.message')}
        action={{
          variant: 'white',
          title: t('rides.denied.settings'),
          onPress: () => Linking.openSettings(),
        }}
      />
    );
  }
  if (lines.length > 0) {
    return <RideMap lines={lines} />;
  }
  const words = underWay ? 'rides.noRouteYet' : 'rides.ready';
  return (
    <EmptyState
      compact
      icon={underWay ? Route : RiderIcon}
      title={t(`${words}.title`)}
      message={t(`${words}.message`)}
    />
  );
};

const styles = StyleSheet.create({
  clock: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
  controls: {flexDirection: 'row', gap: spacing.md},
  control: {flex: 1, paddingHorizontal: spacing.sm},
});
