import ShareIcon from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import Share from 'react-native-share';
import {IconButton, useToast} from '../base';
import {absoluteUrl} from '../../api';
import {horseBreeding} from '../pedigree/wording';
import {horseFacts} from './horseFacts';

const ifPublic = parent => (parent?.private ? null : parent);

/** A horse has no page on the web, so its public facts and photo are what travel. A private one has neither. */
export const ShareHorseButton = ({horse}) => {
  const {t} = useTranslation();
  const toast = useToast();

  const share = () =>
    Share.open({
      message: [
        horse.name,
        horseFacts(horse, {height: true}),
        horseBreeding({sire: ifPublic(horse.sire), dam: ifPublic(horse.dam)}),
        horse.photo && absoluteUrl(horse.photo.url),
        t('horses.page.shareFooter', {handle: horse.owner.handle}),
      ]
        .filter(Boolean)
        .join('\n'),
      failOnCancel: false,
    }).catch(() => toast.error(t('horses.page.shareFailed')));

  return horse.private ? null : (
    <IconButton
      icon={ShareIcon}
      label={t('horses.page.share', {name: horse.name})}
      onPress={share}
    />
  );
};
