import {POST_LIMITS} from '@equestrian/rules';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Field, Sheet} from '../base';
import {radii} from '../../theme';
import {DraftPhoto} from './DraftPhoto';

/** What is typed goes straight into the draft, so closing loses nothing. */
export const DescribeSheet = ({photo, position, onChange, ...sheet}) => {
  const {t} = useTranslation();
  return (
    <Sheet
      title={t('compose.photos.describeLabel', {position})}
      footer={<Button title={t('common.done')} onPress={sheet.onClose} />}
      {...sheet}>
      <DraftPhoto photo={photo} size="card" style={styles.photo} />
      <Field
        multiline
        autoFocus
        label={t('compose.photos.description')}
        hint={t('compose.photos.descriptionHint')}
        limit={POST_LIMITS.alt}
        value={photo.alt}
        onChangeText={onChange}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  photo: {height: 160, borderRadius: radii.photo},
});
