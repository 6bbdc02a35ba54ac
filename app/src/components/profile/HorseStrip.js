import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {Card, Icon, Text} from '../base';
import {spacing} from '../../theme';
import {HorseTile, useHorseTileWidth} from '../horses/HorseTile';

/** Nobody swipes further than this, and a profile of 500 then costs no more to draw. */
export const HORSES_IN_VIEW = 12;

const GAP = spacing.sm;

export const HorseStrip = ({horses, onOpen, onSeeAll, onAdd}) => {
  const {t} = useTranslation();
  const tileWidth = useHorseTileWidth();
  const halfWidth =
    (useWindowDimensions().width - 2 * spacing.gutter - GAP) / 2;
  // With nothing more to peek in from the edge, a pair fills the width.
  const width =
    horses.length === 2 && !onAdd ? Math.max(tileWidth, halfWidth) : tileWidth;
  const leftOut = horses.length - HORSES_IN_VIEW;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={width + GAP}
      decelerationRate="fast"
      style={styles.strip}
      contentContainerStyle={styles.tiles}>
      {horses.slice(0, HORSES_IN_VIEW).map(horse => (
        <HorseTile
          key={horse.id}
          horse={horse}
          onPress={() => onOpen(horse)}
          style={{width}}
        />
      ))}
      {leftOut > 0 && (
        <EndTile
          icon={ArrowRight}
          title={t('profile.horses.more', {count: leftOut})}
          width={width}
          onPress={onSeeAll}
        />
      )}
      {onAdd && (
        <EndTile
          dashed
          icon={Plus}
          title={t('profile.horses.add')}
          width={width}
          onPress={onAdd}
        />
      )}
    </ScrollView>
  );
};

const EndTile = ({icon, title, width, ...props}) => (
  <Card label={title} style={[styles.end, {width}]} {...props}>
    <Icon icon={icon} size={28} tone="brand" />
    <Text centred variant="row" tone="brand">
      {title}
    </Text>
  </Card>
);

const styles = StyleSheet.create({
  strip: {marginHorizontal: -spacing.gutter},
  tiles: {gap: GAP, paddingHorizontal: spacing.gutter},
  end: {alignItems: 'center', justifyContent: 'center', gap: spacing.sm},
});
