import Camera from 'lucide-react-native/icons/camera';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar, Button, FieldFrame} from '../base';
import {usePhotoPicker} from '../../hooks/usePhotoPicker';
import {spacing} from '../../theme';

/** Bound to a form's saved `avatarUrl` and newly chosen `avatarFile`. */
export const AvatarField = ({control, handle}) => {
  const {t} = useTranslation();
  const pickPhotos = usePhotoPicker();
  const displayName = useWatch({control, name: 'displayName'});
  const {field: url, fieldState} = useController({control, name: 'avatarUrl'});
  const {field: file} = useController({control, name: 'avatarFile'});
  const hasPhoto = Boolean(url.value || file.value);

  const choose = async () => {
    const [picked] = await pickPhotos();
    if (picked) {
      file.onChange(picked);
    }
  };
  const remove = () => {
    file.onChange(null);
    url.onChange(null);
  };

  return (
    <FieldFrame error={fieldState.error}>
      <View style={styles.row}>
        <Avatar
          size={96}
          person={{displayName, handle, avatarUrl: url.value}}
          uri={file.value?.uri}
        />
        <View style={styles.actions}>
          <Button
            small
            variant="quiet"
            icon={Camera}
            title={t(
              hasPhoto ? 'profile.edit.changePhoto' : 'profile.edit.addPhoto',
            )}
            onPress={choose}
          />
          {hasPhoto && (
            <Button
              small
              variant="plain"
              tone="danger"
              title={t('profile.edit.removePhoto')}
              onPress={remove}
            />
          )}
        </View>
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xl},
  actions: {flexShrink: 1},
});
