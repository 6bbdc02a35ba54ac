import {TREE_GENERATIONS} from '@equestrian/rules';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useIsCramped} from '../horses/useIsCramped';
import {Branch, Connector} from './Connector';
import {
  GrandparentCell,
  GreatGrandparentCell,
  PairCell,
  ParentBar,
  StackedBar,
} from './TreeCells';

// In points at the normal font size; any less, and ordinary names break mid-word.
const NARROWEST_FOR_TWO_COLUMNS = 270;
const ROW_HEIGHT = 50;

/**
 * Up to 30 ancestors, sire above dam: each parent is a bar over three columns.
 * Where those do not fit, the next generations become bars too.
 */
export const PedigreeTree = ({slots, onPress}) => {
  const {width, fontScale} = useWindowDimensions();
  const isCramped = useIsCramped();
  const height = 4 * ROW_HEIGHT * Math.min(2, Math.max(1, fontScale));
  const barGenerations = width / fontScale < NARROWEST_FOR_TWO_COLUMNS ? 3 : 2;

  return slots.map(slot =>
    isCramped ? (
      <Outline
        key={slot.role}
        slot={slot}
        barGenerations={barGenerations}
        onPress={onPress}
      />
    ) : (
      <View key={slot.role} style={styles.side}>
        <ParentBar slot={slot} onPress={onPress} />
        {slot.parents.some(({entry}) => entry) ? (
          <Columns parents={slot.parents} onPress={onPress} style={{height}} />
        ) : (
          <Branches parents={slot.parents}>
            {parent => (
              <View style={styles.bar}>
                <ParentBar slot={parent} onPress={onPress} />
              </View>
            )}
          </Branches>
        )}
      </View>
    ),
  );
};

const Branches = ({parents, children}) =>
  parents.map((parent, index) => (
    <Branch key={parent.role} lit={parent.lit} next={parents[index + 1]}>
      {children(parent)}
    </Branch>
  ));

/** A bar with its parents indented below it. */
const Outline = ({slot, barGenerations, onPress}) => {
  const generation = slot.path.length;
  if (generation > barGenerations) {
    return <LastGenerations slot={slot} onPress={onPress} />;
  }
  const [sire, dam] = slot.parents;
  return (
    <View>
      <View style={styles.bar}>
        <StackedBar slot={slot} onPress={onPress} />
      </View>
      {sire?.path.length === TREE_GENERATIONS ? (
        <Branch lit={sire.lit || dam.lit}>
          <View style={styles.bar}>
            <PairCell slots={slot.parents} onPress={onPress} />
          </View>
        </Branch>
      ) : (
        <Branches parents={slot.parents}>
          {parent => (
            <Outline
              slot={parent}
              barGenerations={barGenerations}
              onPress={onPress}
            />
          )}
        </Branches>
      )}
    </View>
  );
};

const Columns = ({parents, onPress, style}) => (
  <View style={[styles.row, style]}>
    <Connector fromAbove parents={parents} />
    <View style={styles.fill}>
      {parents.map(grandparent => (
        <View key={grandparent.role} style={[styles.row, styles.fill]}>
          <View style={styles.second}>
            <GrandparentCell slot={grandparent} onPress={onPress} />
          </View>
          {grandparent.entry && <Connector parents={grandparent.parents} />}
          <View style={styles.fill}>
            {grandparent.parents.map(slot => (
              <LastGenerations
                key={slot.role}
                slot={slot}
                onPress={onPress}
                style={styles.fill}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  </View>
);

const LastGenerations = ({slot, onPress, style}) => (
  <View style={[styles.row, style]}>
    <View style={styles.third}>
      <GreatGrandparentCell slot={slot} onPress={onPress} />
    </View>
    {slot.entry && (
      <>
        <Connector parents={slot.parents} />
        <View style={styles.fourth}>
          <PairCell slots={slot.parents} onPress={onPress} />
        </View>
      </>
    )}
  </View>
);

const styles = StyleSheet.create({
  side: {gap: 2},
  bar: {paddingVertical: 2},
  row: {flexDirection: 'row'},
  fill: {flex: 1},
  second: {width: '27%', justifyContent: 'center'},
  third: {width: '41%', paddingVertical: 2},
  fourth: {flex: 1, paddingVertical: 2},
});
