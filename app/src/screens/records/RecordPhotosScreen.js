import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/base';
import {PhotoViewer} from '../../components/feed/PhotoViewer';

/** Params: a record's `photos`, and the `index` to start from. */
export const RecordPhotosScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {photos, index} = route.params;
  return (
    <Screen fullBleed surface="dark">
      <PhotoViewer
        authorised
        photos={photos}
        labelOf={position =>
          t('records.photos.photo', {
            number: position + 1,
            total: photos.length,
          })
        }
        firstIndex={index}
        onClose={() => navigation.goBack()}
      />
    </Screen>
  );
};
