import {useNavigation} from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Images from 'lucide-react-native/icons/images';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../base';
import {spacing} from '../../theme';
import {AddFoalButton} from '../horses/AddFoalButton';
import {CareCardButton} from '../records/CareCardButton';

/** The way to a horse's care card and page, and what its owner is likely to want next. */
export const HorseShortcuts = ({horse}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const open = screen => () => navigation.push(screen, {horseId: horse.id});

  return (
    <View style={styles.row}>
      <CareCardButton horse={horse} variant="quiet" style={styles.button} />
      <Button
        small
        variant="quiet"
        icon={Images}
        title={t('horses.page.open')}
        onPress={open('Horse')}
        style={styles.button}
      />
      {horse.canEdit && horse.status === 'sold' ? (
        <Button
          small
          variant="quiet"
          icon={ArrowRightLeft}
          title={t('handover.title')}
          onPress={open('Handover')}
          style={styles.button}
        />
      ) : (
        <AddFoalButton horse={horse} variant="quiet" style={styles.button} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  button: {paddingHorizontal: spacing.md},
});
