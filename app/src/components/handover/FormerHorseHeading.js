import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, SwitchRow, useToast} from '../base';
import {useHideName} from '../../hooks/handover/useFormerHorses';
import {spacing} from '../../theme';
import {FollowHorseButton} from '../horses/FollowHorseButton';
import {HorseRow} from '../horses/HorseRow';

/** The way to a former horse's page, with Follow, and whether the page names you. */
export const FormerHorseHeading = ({horse}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const hiding = useHideName(horse.id, error => toast.error(error));

  return (
    <Card flush>
      {horse.owner && (
        <>
          <HorseRow
            horse={horse}
            onPress={() => navigation.push('Horse', {horseId: horse.id})}
          />
          <FollowHorseButton horse={horse} style={styles.follow} />
        </>
      )}
      <SwitchRow
        divided={Boolean(horse.owner)}
        title={t('handover.former.hideName')}
        subtitle={t('handover.former.hideNameHint')}
        value={hiding.isPending ? hiding.variables : horse.former.nameHidden}
        onChange={value => hiding.mutate(value)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  follow: {marginHorizontal: spacing.md, marginBottom: spacing.md},
});
