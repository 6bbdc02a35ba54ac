import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {HorseIcon} from '../../assets/icons';
import {spacing} from '../../theme';
import {Card, ListRow, Overline} from '../base';

/** What a newcomer's account still lacks. */
export const FirstSteps = ({user, followsAnyone}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const steps = [
    !user.avatarUrl && {name: 'photo', icon: Camera, to: ['EditProfile']},
    user.horseCount === 0 && {
      name: 'horse',
      icon: HorseIcon,
      to: ['HorseEditor', {}],
    },
    !followsAnyone && {
      name: 'people',
      icon: Users,
      to: ['Search', {browsing: true}],
    },
  ].filter(Boolean);

  if (steps.length === 0) {
    return null;
  }
  return (
    <>
      <Overline style={styles.title}>{t('feed.steps.title')}</Overline>
      <Card flush>
        {steps.map(({name, icon, to}, index) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`feed.steps.${name}`)}
            divided={index > 0}
            onPress={() => navigation.push(...to)}
          />
        ))}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({title: {marginBottom: spacing.sm}});
