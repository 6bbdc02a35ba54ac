import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {FieldFrame, SwitchRow} from '../base';

export const BreederField = ({control}) => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'bredByOwner'});
  return (
    <FieldFrame error={fieldState.error}>
      <SwitchRow
        title={t('handover.owners.claim')}
        subtitle={t('handover.owners.claimHint')}
        value={field.value}
        onChange={field.onChange}
        style={styles.row}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({row: {paddingHorizontal: 0}});
