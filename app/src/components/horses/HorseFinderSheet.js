import {useTranslation} from 'react-i18next';
import {Button, Sheet} from '../base';
import {spacing} from '../../theme';
import {HorseFinder} from './HorseFinder';

/** A HorseFinder in a sheet, for more horses than chips can show. */
export const HorseFinderSheet = ({
  visible,
  title,
  overline,
  onClose,
  ...finder
}) => {
  const {t} = useTranslation();
  return (
    <Sheet
      tall
      scroll={false}
      visible={visible}
      title={title ?? t('horses.finder.title')}
      overline={overline}
      footer={
        finder.multiple && <Button title={t('common.done')} onPress={onClose} />
      }
      onClose={onClose}>
      <HorseFinder {...finder} gutter={spacing.formGutter} />
    </Sheet>
  );
};
