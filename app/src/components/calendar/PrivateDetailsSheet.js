import {CONDITION_LABELS} from '@equestrian/rules';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Overline, Sheet, Text} from '../base';
import {translateMessage} from '../../i18n';

export const PrivateDetailsSheet = ({horse, visible, onEdit, onClose}) => {
  const {t} = useTranslation();
  const details = {
    condition:
      horse.conditionScore &&
      t('calendar.private.score', {
        score: horse.conditionScore,
        label: translateMessage(CONDITION_LABELS[horse.conditionScore]),
      }),
    passport: horse.passportNumber,
    microchip: horse.microchipNumber,
  };
  const edit = () => {
    onClose();
    onEdit();
  };

  return (
    <Sheet
      visible={visible}
      overline={t('calendar.private.onlyYou')}
      title={t('calendar.private.title')}
      footer={
        <Button variant="quiet" title={t('common.edit')} onPress={edit} />
      }
      onClose={onClose}>
      {Object.entries(details).map(([name, value]) => (
        <View key={name}>
          <Overline>{t(`calendar.private.${name}`)}</Overline>
          <Text
            selectable
            variant={value ? 'section' : 'body'}
            tone={value ? 'main' : 'muted'}>
            {value ?? t('calendar.private.none')}
          </Text>
          {name === 'condition' && (
            <Text variant="small" tone="muted">
              {t('calendar.private.scale')}
            </Text>
          )}
        </View>
      ))}
    </Sheet>
  );
};
