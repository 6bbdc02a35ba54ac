import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {HorseIcon} from '../../assets/icons';
import {spacing} from '../../theme';
import {HorseChip} from '../horses/HorseChip';

export const HorseTags = ({horses}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.tags}>
      {horses.map((horse, index) => (
        <HorseChip
          key={index}
          tinted
          role="link"
          horse={horse}
          {...(!horse.photo && {leading: null, icon: HorseIcon})}
          label={t('feed.post.horse', {name: horse.name})}
          onPress={() => navigation.push('Horse', {horseId: horse.id})}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tags: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
