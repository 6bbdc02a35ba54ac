import {useNavigation} from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Network from 'lucide-react-native/icons/network';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, ListRow, Overline} from '../base';
import {spacing} from '../../theme';

/** What a rider's only horse still lacks. `due` is null when no care is planned. */
export const NextSteps = ({horse, due}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const steps = [
    !horse.photo && {name: 'photo', icon: ImagePlus, screen: 'HorseEditor'},
    !(horse.sireId || horse.damId || horse.baseEntry) && {
      name: 'pedigree',
      icon: Network,
      screen: 'HorseDetail',
      tab: 'pedigree',
    },
    due === null && {name: 'care', icon: CalendarPlus, screen: 'HorseDetail'},
  ].filter(Boolean);

  if (steps.length === 0) {
    return null;
  }
  return (
    <>
      <Overline style={styles.title}>{t('horses.steps.title')}</Overline>
      <Card flush>
        {steps.map(({name, icon, screen, tab}, index) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`horses.steps.${name}`)}
            subtitle={t(`horses.steps.${name}Hint`)}
            divided={index > 0}
            onPress={() => navigation.push(screen, {horseId: horse.id, tab})}
          />
        ))}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  title: {marginTop: spacing.lg, marginBottom: spacing.sm},
});
