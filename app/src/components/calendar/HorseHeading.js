import {canBeOffered} from '@equestrian/rules';
import {useNavigation} from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button, IconButton, Text, useActionMenu} from '../base';
import {maxFontScale, spacing, textStyles} from '../../theme';
import {horseFacts, joinFacts, statusWord} from '../horses/horseFacts';
import {HorseShortcuts} from './HorseShortcuts';
import {PrivateDetailsSheet} from './PrivateDetailsSheet';

// In points at the usual font size: the buttons with the gutters, and a letter of the name.
const BUTTONS_WIDTH = 150;
const LETTER_WIDTH = 17;
const MAX_NAME_SCALE = maxFontScale(textStyles.title);

/** A keeper's view of a horse's name and facts, with the owner's Edit, and the rest in a menu. */
export const HorseHeading = ({horse}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showMenu = useActionMenu();
  const [showsDetails, setShowsDetails] = useState(false);
  const {width, fontScale} = useWindowDimensions();
  // A long name takes the whole line, and the buttons go beside the facts.
  const isLong =
    (horse.name.length * LETTER_WIDTH + BUTTONS_WIDTH) *
      Math.min(fontScale, MAX_NAME_SCALE) >
    width;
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
        horse.canEdit && {
          icon: FileText,
          label: t('takeaway.record.title'),
          hint: t('takeaway.record.hint'),
          onPress: open('ShareRecord'),
        },
        {
          icon: Users,
          label: t('sharers.title'),
          hint: t(
            horse.canEdit ? 'sharers.hintForOwner' : 'sharers.hintForSharer',
          ),
          onPress: open('Sharers'),
        },
        horse.canEdit && {
          icon: Lock,
          label: t('calendar.private.title'),
          hint: t('calendar.detail.privateHint'),
          onPress: () => setShowsDetails(true),
        },
        horse.canEdit && {
          icon: SquarePen,
          label: t('calendar.detail.post'),
          onPress: open('Compose'),
        },
        horse.canEdit &&
          canBeOffered(horse) && {
            icon: ArrowRightLeft,
            label: t('handover.title'),
            hint: t('handover.hint'),
            onPress: open('Handover'),
          },
      ],
    });

  const name = (
    <Text
      role="heading"
      variant={isLong ? 'heading' : 'title'}
      numberOfLines={2}>
      {horse.name}
    </Text>
  );
  const facts = (
    <Text variant="small" tone="muted">
      {joinFacts([
        statusWord(horse),
        horseFacts(horse, {height: true}),
        !horse.canEdit &&
          t('sharers.sharedBy', {name: horse.owner.displayName}),
      ])}
    </Text>
  );

  return (
    <View>
      {isLong && name}
      <View style={styles.line}>
        <View style={styles.fill}>{isLong ? facts : name}</View>
        {horse.canEdit && (
          <Button
            small
            variant="quiet"
            title={t('common.edit')}
            onPress={open('HorseEditor')}
            style={styles.edit}
          />
        )}
        <IconButton
          icon={Ellipsis}
          label={t('common.more')}
          onPress={showMore}
        />
      </View>
      {!isLong && facts}
      <HorseShortcuts horse={horse} />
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
  fill: {flex: 1},
  edit: {paddingHorizontal: spacing.lg},
});
