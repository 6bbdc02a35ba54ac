import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Animated,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Badge, IconButton, Photo, Text} from '../base';
import {colors, radii, spacing} from '../../theme';
import {useViewerGestures} from './useViewerGestures';
import {everyPixel} from './zoom';

/** Photos, full screen, named by `labelOf(index)`. Whatever a gesture does, a button does too. */
export const PhotoViewer = ({
  photos,
  labelOf,
  authorised,
  firstIndex,
  onClose,
}) => {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  const frame = useWindowDimensions();
  const [chosen, setChosen] = useState(firstIndex);
  const index = Math.min(chosen, photos.length - 1);
  const {gesture, stripStyle, photoStyle, zoomed, toggleZoom, turn} =
    useViewerGestures({photos, index, frame, onTurn: setChosen, onClose});
  const {alt} = photos[index];

  return (
    <View style={styles.viewer}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View
            style={[
              styles.strip,
              {width: frame.width * photos.length},
              stripStyle,
            ]}>
            {photos.map((photo, position) => (
              <View key={position} style={styles.viewer}>
                {Math.abs(position - index) <= 1 && (
                  <Animated.View
                    style={[
                      styles.fill,
                      position === index ? photoStyle : styles.atRest,
                    ]}>
                    <Page
                      photo={photo}
                      label={labelOf(position)}
                      authorised={authorised}
                      isCurrent={position === index}
                    />
                  </Animated.View>
                )}
              </View>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>

      <View style={[styles.bar, styles.controls, {top: top + spacing.xs}]}>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        <IconButton
          icon={zoomed ? ZoomOut : ZoomIn}
          label={t(zoomed ? 'feed.photos.zoomOut' : 'feed.photos.zoomIn')}
          onPress={() => toggleZoom()}
        />
      </View>

      <View style={[styles.bar, {bottom: bottom + spacing.md}]}>
        {Boolean(alt) && !zoomed && (
          <ScrollView
            style={styles.caption}
            contentContainerStyle={styles.captionText}>
            <Text centred>{alt}</Text>
          </ScrollView>
        )}
        {photos.length > 1 && (
          <View style={styles.controls}>
            <IconButton
              icon={ChevronLeft}
              label={t('feed.photos.previous')}
              disabled={index === 0}
              onPress={() => turn(-1)}
            />
            <Badge
              tone="inverse"
              title={t('feed.photos.count', {
                number: index + 1,
                total: photos.length,
              })}
            />
            <IconButton
              icon={ChevronRight}
              label={t('feed.photos.next')}
              disabled={index === photos.length - 1}
              onPress={() => turn(1)}
            />
          </View>
        )}
      </View>
    </View>
  );
};

// The feed's copy is already on the phone; the full size then covers it.
const Page = ({photo, label, authorised, isCurrent}) => {
  const frame = useWindowDimensions();
  const shared = {photo, fit: 'contain', authorised};
  return (
    <>
      <Photo
        size="card"
        meanwhile={['small']}
        style={StyleSheet.absoluteFill}
        {...shared}
      />
      {isCurrent && (
        <Photo
          size="full"
          label={label}
          style={everyPixel(photo, frame)}
          {...shared}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  viewer: {flex: 1, overflow: 'hidden'},
  fill: {flex: 1},
  strip: {flex: 1, flexDirection: 'row'},
  atRest: {transform: [{scale: 1}]},
  bar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  caption: {
    alignSelf: 'center',
    maxHeight: 132,
    borderRadius: radii.photo,
    backgroundColor: colors.photoBadge,
  },
  captionText: {paddingVertical: spacing.sm, paddingHorizontal: spacing.md},
});
