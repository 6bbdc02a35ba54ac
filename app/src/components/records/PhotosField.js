import {CALENDAR_LIMITS} from '@equestrian/rules';
import Camera from 'lucide-react-native/icons/camera';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, FieldFrame} from '../base';
import {useKeeper} from '../../hooks/sharers/useKeeper';
import {usePhotoPicker} from '../../hooks/usePhotoPicker';
import {PhotoStrip} from './PhotoStrip';

const limit = CALENDAR_LIMITS.attachments;

/** A `PhotoStrip` with the way to add to it. `onAdd` gets the picked files. */
export const PhotosField = ({horseId, photos, hint, onAdd, ...stripProps}) => {
  const {t} = useTranslation();
  const pick = usePhotoPicker();
  const {isOwner} = useKeeper(horseId);
  const count = photos.length;

  const add = async () => {
    const files = await pick({limit: limit - count, purpose: 'record'});
    if (files.length > 0) {
      onAdd(files);
    }
  };

  return (
    <FieldFrame
      label={t('records.photos.title')}
      aside={count > 0 && t('records.counted', {count, limit})}
      hint={hint || t(`records.photos.hintFor${isOwner ? 'Owner' : 'Sharer'}`)}>
      <PhotoStrip photos={photos} {...stripProps} />
      {count < limit && (
        <Button
          small
          variant="quiet"
          icon={Camera}
          title={t('records.photos.add')}
          onPress={add}
          style={styles.add}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({add: {alignSelf: 'flex-start'}});
