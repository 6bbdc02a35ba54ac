import {useNavigation} from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';
import SquarePen from 'lucide-react-native/icons/square-pen';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, IconButton, Text, useActionMenu} from '..';
import {spacing} from '../../theme';
import {horseFacts, joinFacts, statusWord} from '../horses/horseFacts';
import {PrivateDetailsSheet} from './PrivateDetailsSheet';

const LONG_NAME = 14;

/** The owner's view of a horse's name and facts, with Edit and the rest in a menu. */
export const HorseHeading = ({horse}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showMenu = useActionMenu();
  const [showsDetails, setShowsDetails] = useState(false);
  const open = screen => () => navigation.push(screen, {horseId: horse.id});

  const showMore = () =>
    showMenu({
      title: horse.name,
      actions: [
        {
          icon: History,
          label: t('calendar.history.title'),
          hint: t('calendar.detail.historyHint'),
          onPress: open('HorseHistory'),
        },
        {
          icon: Lock,
          label: t('calendar.private.title'),
          hint: t('calendar.detail.privateHint'),
          onPress: () => setShowsDetails(true),
        },
        {
          icon: Eye,
          label: t('calendar.detail.asVisitor'),
          hint: t('calendar.detail.asVisitorHint'),
          onPress: open('Horse'),
        },
        {
          icon: SquarePen,
          label: t('calendar.detail.post'),
          onPress: open('Compose'),
        },
      ],
    });

  return (
    <View>
      <View style={styles.line}>
        <Text
          role="heading"
          variant={horse.name.length > LONG_NAME ? 'section' : 'title'}
          style={styles.name}>
          {horse.name}
        </Text>
        <View style={styles.actions}>
          <Button
            small
            variant="quiet"
            title={t('common.edit')}
            onPress={open('HorseEditor')}
            style={styles.edit}
          />
          <IconButton
            icon={Ellipsis}
            label={t('common.more')}
            onPress={showMore}
          />
        </View>
      </View>
      <Text variant="small" tone="muted">
        {joinFacts([statusWord(horse), horseFacts(horse, {height: true})])}
      </Text>
      <PrivateDetailsSheet
        horse={horse}
        visible={showsDetails}
        onEdit={open('HorseEditor')}
        onClose={() => setShowsDetails(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  name: {flex: 1},
  actions: {flexDirection: 'row', alignSelf: 'flex-start', gap: spacing.sm},
  edit: {paddingHorizontal: spacing.lg},
});
