import {useTranslation} from 'react-i18next';
import {useOnline} from '../../api/useOnline';
import {useRecordPhotos} from '../../hooks/records/useRecordPhotos';
import {PhotosField} from './PhotosField';

/** The photos of a done visit. */
export const RecordPhotos = ({occurrence, onOpen}) => {
  const {t} = useTranslation();
  const online = useOnline();
  const {photos, add, remove} = useRecordPhotos(occurrence);
  return (
    <PhotosField
      horseId={occurrence.horseId}
      photos={photos}
      hint={!online && occurrence.attachments && t('records.photos.needSignal')}
      onAdd={add}
      onOpen={onOpen}
      onRemove={remove}
    />
  );
};
