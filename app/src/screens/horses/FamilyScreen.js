import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {HorseIcon} from '../../assets/icons';
import {
  EmptyState,
  Overline,
  PagedList,
  Screen,
  ScreenHeader,
} from '../../components/base';
import {CardRow} from '../../components/horses/CardRow';
import {joinFacts, relationWord} from '../../components/horses/horseFacts';
import {HorseRow} from '../../components/horses/HorseRow';
import {useFamily, useHorse} from '../../hooks/horses/useHorses';
import {spacing} from '../../theme';

export const FamilyScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {horseId} = route.params;
  const {data: horse} = useHorse(horseId);
  const family = useFamily(horseId);

  const groupAt = index =>
    family.items[index] &&
    t(`horses.family.groups.${family.items[index].relation}`);

  const renderRelative = ({item, index}) => {
    const group = groupAt(index);
    const first = group !== groupAt(index - 1);
    return (
      <>
        {first && <Overline style={styles.group}>{group}</Overline>}
        <CardRow first={first} last={group !== groupAt(index + 1)}>
          <HorseRow
            horse={item}
            subtitle={joinFacts([
              item.relation !== 'sameSire' && relationWord(item),
              item.birthYear,
              item.owner.displayName,
            ])}
            onPress={() => navigation.push('Horse', {horseId: item.id})}
          />
        </CardRow>
      </>
    );
  };

  return (
    <Screen>
      <ScreenHeader
        back
        title={t('horses.family.title')}
        count={family.total}
        subtitle={horse && t('horses.family.of', {name: horse.name})}
      />
      <PagedList
        query={family}
        renderItem={renderRelative}
        gap={0}
        empty={
          <EmptyState
            icon={HorseIcon}
            title={t('horses.family.none')}
            message={t('horses.family.noneHint')}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  group: {paddingTop: spacing.lg, paddingBottom: spacing.sm},
});
