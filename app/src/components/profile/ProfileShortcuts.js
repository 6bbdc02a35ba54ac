import {canTeach} from '@equestrian/rules';
import {useNavigation} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {UnreadMark} from '../activity/UnreadMark';
import {Button} from '../base';
import {useSession} from '../../contexts/SessionContext';
import {spacing} from '../../theme';

const ICONS = {Classes: CalendarDays, Wallets: Wallet, Groups: Users};
const MARKS = {Classes: 'class', Groups: 'group'};

/** The ways from your own profile to your classes, credits and groups. */
export const ProfileShortcuts = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const instead = canTeach(useSession().user) ? {Wallets: 'Pupils'} : {};

  return (
    <View style={styles.row}>
      {Object.entries(ICONS).map(([screen, icon]) => (
        <View key={screen} style={styles.place}>
          <Button
            small
            variant="quiet"
            icon={icon}
            title={t(`profile.shortcuts.${screen}`)}
            onPress={() => navigation.push(instead[screen] ?? screen)}
            style={styles.shortcut}
          />
          {MARKS[screen] && <UnreadMark type={MARKS[screen]} />}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  place: {flexGrow: 1},
  shortcut: {paddingHorizontal: spacing.sm},
});
