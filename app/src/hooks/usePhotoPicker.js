import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useActionMenu, useToast} from '../components/base';
import {pickPhotos} from '../logic/photos/pickPhotos';

/**
 * `pickPhotos` for a screen: asks for library or camera unless `source` is
 * given, and explains a failure in a toast, or through `onError` if there is a
 * better place. Resolves to the files picked, or to none.
 */
export function usePhotoPicker() {
  const {t} = useTranslation();
  const showMenu = useActionMenu();
  const toast = useToast();

  const askSource = () =>
    showMenu({
      actions: [
        {label: t('photos.library'), icon: Images, value: 'library'},
        {label: t('photos.camera'), icon: Camera, value: 'camera'},
      ],
    });

  return async ({onError = toast.error, ...options} = {}) => {
    const source = options.source ?? (await askSource());
    try {
      return source ? await pickPhotos({...options, source}) : [];
    } catch (error) {
      if (error.denied) {
        toast.error(error, {
          title: t('photos.openSettings'),
          onPress: () => Linking.openSettings(),
        });
      } else {
        onError(error);
      }
      return [];
    }
  };
}
