import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Photo, SectionTitle, Text, Touchable} from '../base';
import {colors, radii, spacing} from '../../theme';
import {relationWord} from './horseFacts';
import {useHorseTileWidth} from './HorseTile';

const SHOWN = 10;
const SHARE_OF_TILE = 0.68;

/** The closest of `useFamily`'s relatives. Without any it takes no room. */
export const FamilyStrip = ({horseId, family, style}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const width = Math.round(useHorseTileWidth() * SHARE_OF_TILE);

  if (!family.total) {
    return null;
  }
  return (
    <View style={style}>
      <SectionTitle
        title={t('horses.family.title')}
        count={family.total}
        action={{
          title: t('common.seeAll'),
          label: t('horses.family.seeAll'),
          onPress: () => navigation.push('Family', {horseId}),
        }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bleed}
        contentContainerStyle={styles.strip}>
        {family.items.slice(0, SHOWN).map(relative => (
          <Touchable
            key={relative.id}
            label={`${relative.name}, ${relationWord(relative)}`}
            onPress={() => navigation.push('Horse', {horseId: relative.id})}
            style={{width}}>
            <Photo
              photo={relative.photo}
              name={relative.name}
              style={[styles.photo, !relative.photo && styles.blank]}
            />
            <Text variant="row" numberOfLines={1}>
              {relative.name}
            </Text>
            <Text variant="caption" tone="muted" numberOfLines={2}>
              {relationWord(relative)}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  bleed: {marginHorizontal: -spacing.gutter},
  strip: {gap: spacing.sm, paddingHorizontal: spacing.gutter},
  photo: {aspectRatio: 4 / 3, marginBottom: 6, borderRadius: radii.photo},
  blank: {backgroundColor: colors.track},
});
