import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip, Photo} from '..';
import {HorseIcon} from '../../assets/icons';
import {radii, spacing} from '../../theme';

export const HorseTags = ({horses}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.tags}>
      {horses.map(({id, name, photo}, index) => (
        <Chip
          key={index}
          tinted
          role="link"
          title={name}
          label={t('feed.post.horse', {name})}
          icon={photo ? undefined : HorseIcon}
          leading={photo && <Photo photo={photo} style={styles.photo} />}
          onPress={() => navigation.push('Horse', {horseId: id})}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tags: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  photo: {width: 24, height: 24, borderRadius: radii.pill},
});
