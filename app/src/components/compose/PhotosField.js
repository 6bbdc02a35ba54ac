import {POST_LIMITS, fitsLimit} from '@equestrian/rules';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, FieldFrame, Icon, Spinner, Text} from '../base';
import {moved, photoKey} from '../../logic/compose/drafts';
import {radii, sizes, spacing} from '../../theme';
import {DescribeSheet} from './DescribeSheet';
import {PhotoTile} from './PhotoTile';
import {ReorderGrid} from './ReorderGrid';

export const PhotosField = ({photos, onChange, onAdd, adding, error}) => {
  const {t} = useTranslation();
  const [describing, setDescribing] = useState({index: 0, visible: false});
  const count = photos.length;
  const counts = {count, limit: POST_LIMITS.photos};
  const described = photos[describing.index];
  const overlong = photos.findIndex(
    photo => !fitsLimit(photo.alt.trim(), POST_LIMITS.alt),
  );

  const move = (from, to) => onChange(moved(photos, from, to));
  const describe = alt =>
    onChange(
      photos.map(photo => (photo === described ? {...photo, alt} : photo)),
    );

  return (
    <FieldFrame
      label={t(`compose.photos.${count > 0 ? 'counted' : 'label'}`, counts)}
      aside={t(`compose.photos.${count > 1 ? 'reorder' : 'upTo'}`, counts)}
      error={
        overlong >= 0
          ? t('compose.photos.overlong', {
              position: overlong + 1,
              limit: POST_LIMITS.alt,
            })
          : error
      }>
      <ReorderGrid
        items={photos}
        keyOf={photoKey}
        captionHeight={sizes.touch}
        onMove={move}
        renderItem={(photo, index) => (
          <PhotoTile
            photo={photo}
            index={index}
            count={count}
            onMove={to => move(index, to)}
            onDescribe={() => setDescribing({index, visible: true})}
            onRemove={() => onChange(photos.filter(other => other !== photo))}
          />
        )}
        trailing={
          count < POST_LIMITS.photos && (
            <AddTile adding={adding} onPress={onAdd} />
          )
        }
      />
      {described && (
        <DescribeSheet
          visible={describing.visible}
          photo={described}
          position={describing.index + 1}
          onChange={describe}
          onClose={() => setDescribing({...describing, visible: false})}
        />
      )}
    </FieldFrame>
  );
};

const AddTile = ({adding, onPress}) => {
  const {t} = useTranslation();
  return (
    <Card
      dashed
      label={t('compose.photos.add')}
      disabled={adding}
      onPress={onPress}
      style={styles.add}>
      {adding ? (
        <Spinner tone="brand" />
      ) : (
        <Icon icon={ImagePlus} size={26} tone="brand" />
      )}
      <Text centred variant="chip" tone="brand" maxFontSizeMultiplier={1.4}>
        {t('compose.photos.add')}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  add: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.photo,
  },
});
