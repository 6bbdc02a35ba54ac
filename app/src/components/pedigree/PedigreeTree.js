import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../theme';
import {useIsCramped} from '../horses/useIsCramped';
import {Connector} from './Connector';
import {
  GrandparentCell,
  GreatGrandparentCell,
  PairCell,
  ParentBar,
} from './TreeCells';

// The columns' width on a roomy phone; any less, and ordinary names break mid-word.
const SCROLLING_WIDTH = 358;
const ROW_HEIGHT = 50;

/**
 * All 30 ancestors, sire above dam: each parent is a bar over three columns,
 * which scroll sideways when the text is too large for the screen.
 */
export const PedigreeTree = ({slots, onPress}) => {
  const {fontScale} = useWindowDimensions();
  const scale = Math.min(2, Math.max(1, fontScale));
  const scrolls = useIsCramped();

  return slots.map(slot => {
    const columns = (
      <Columns
        parents={slot.parents}
        onPress={onPress}
        style={{
          height: 4 * ROW_HEIGHT * scale,
          width: scrolls ? SCROLLING_WIDTH * scale : undefined,
        }}
      />
    );
    return (
      <View key={slot.role} style={styles.side}>
        <ParentBar slot={slot} stacked={scrolls} onPress={onPress} />
        {scrolls ? <Sideways>{columns}</Sideways> : columns}
      </View>
    );
  });
};

const Sideways = ({children}) => (
  <ScrollView
    horizontal
    style={styles.bleed}
    contentContainerStyle={styles.gutters}>
    {children}
  </ScrollView>
);

const Columns = ({parents, onPress, style}) => (
  <View style={[styles.row, style]}>
    <Connector fromAbove parents={parents} />
    <View style={styles.fill}>
      {parents.map(grandparent => (
        <View key={grandparent.role} style={[styles.row, styles.fill]}>
          <View style={styles.second}>
            <GrandparentCell slot={grandparent} onPress={onPress} />
          </View>
          <Connector parents={grandparent.parents} />
          <View style={styles.fill}>
            {grandparent.parents.map(slot => (
              <LastGenerations key={slot.role} slot={slot} onPress={onPress} />
            ))}
          </View>
        </View>
      ))}
    </View>
  </View>
);

const LastGenerations = ({slot, onPress}) => (
  <View style={[styles.row, styles.fill]}>
    <View style={styles.third}>
      <GreatGrandparentCell slot={slot} onPress={onPress} />
    </View>
    <Connector parents={slot.parents} />
    <View style={styles.fourth}>
      <PairCell slots={slot.parents} onPress={onPress} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  side: {gap: 2},
  bleed: {marginHorizontal: -spacing.gutter},
  gutters: {paddingHorizontal: spacing.gutter},
  row: {flexDirection: 'row'},
  fill: {flex: 1},
  second: {width: '27%', justifyContent: 'center'},
  third: {width: '41%', paddingVertical: 2},
  fourth: {flex: 1, paddingVertical: 2},
});
