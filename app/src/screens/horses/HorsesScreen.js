import {useQueryClient} from '@tanstack/react-query';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {HorseIcon} from '../../assets/icons';
import {
  EmptyState,
  IconButton,
  OfflineBanner,
  PagedList,
  Screen,
  ScreenHeader,
  SectionTitle,
  Skeleton,
  TextTabs,
} from '../../components/base';
import {Diary} from '../../components/calendar/Diary';
import {FormerHorseRow} from '../../components/handover/FormerHorseRow';
import {CardRow} from '../../components/horses/CardRow';
import {HorseCard} from '../../components/horses/HorseCard';
import {HorseFilters} from '../../components/horses/HorseFilters';
import {HorseRow} from '../../components/horses/HorseRow';
import {NextSteps} from '../../components/horses/NextSteps';
import {calendarKeys} from '../../cache/calendar';
import {refresh} from '../../cache/records';
import {useOwnFormerHorses} from '../../hooks/handover/useFormerHorses';
import {useHorseList} from '../../hooks/horses/useHorseList';
import {useOwnHorses} from '../../hooks/horses/useHorses';
import {useKeptHorses} from '../../hooks/horses/useKeptHorses';
import {useSharedHorses} from '../../hooks/sharers/useSharedHorses';
import {radii, spacing} from '../../theme';

const VIEWS = ['list', 'diary'];

const typeOf = row => row.type;

const SKELETON = [1, 2, 3].map(key => (
  <Skeleton key={key} height={116} radius={radii.card} />
));

export const HorsesScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const view = route.params?.view ?? 'list';
  const queryClient = useQueryClient();
  const query = useOwnHorses();
  const former = useOwnFormerHorses();
  const shared = useSharedHorses();
  const kept = useKeptHorses();
  const list = useHorseList(query.data && kept, query.data && former.horses);
  const onlyRow = kept.length === 1 && list.count === 1 && list.rows[0];

  const add = () => navigation.push('HorseEditor', {});
  const reload = () =>
    Promise.all([
      query.refetch(),
      former.refetch(),
      shared.refetch(),
      refresh(queryClient, calendarKeys.care),
    ]);
  const showAll = () => {
    list.setTyped('');
    list.setFilter('all');
  };

  const open = useCallback(
    horseId => navigation.push('HorseDetail', {horseId}),
    [navigation],
  );
  const renderRow = useCallback(
    ({item: {type, id, horse, due, count, first, last}}) => {
      if (type === 'heading') {
        return <SectionTitle title={t(`horses.list.${id}`)} count={count} />;
      }
      return type === 'card' ? (
        <View style={styles.spaced}>
          <HorseCard horse={horse} due={due} onOpen={open} />
        </View>
      ) : (
        <CardRow first={first} last={last}>
          {type === 'former' ? (
            <FormerHorseRow horse={horse} />
          ) : (
            <HorseRow horse={horse} onPress={() => open(id)} />
          )}
        </CardRow>
      );
    },
    [open, t],
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('horses.list.title')}
        count={list.count}
        actions={
          <>
            {list.count > 1 && (
              <IconButton
                icon={ArrowUpDown}
                label={t('horses.list.reorder')}
                onPress={() => navigation.push('ReorderHorses')}
              />
            )}
            <IconButton
              variant="blue"
              icon={Plus}
              label={t('horses.list.add')}
              onPress={add}
            />
          </>
        }
      />
      <TextTabs
        options={VIEWS.map(value => ({
          value,
          label: t(`calendar.diary.views.${value}`),
        }))}
        value={view}
        onChange={value => navigation.setParams({view: value})}
        bleed={0}
        style={styles.views}
      />
      {view === 'diary' ? (
        <Diary />
      ) : (
        <PagedList
          query={query}
          data={list.rows}
          renderItem={renderRow}
          getItemType={typeOf}
          gap={0}
          onRefresh={reload}
          keyboardDismissMode="on-drag"
          header={
            <>
              {query.data && <OfflineBanner style={styles.banner} />}
              {list.canSearch && <HorseFilters list={list} />}
            </>
          }
          footer={
            onlyRow && <NextSteps horse={onlyRow.horse} due={onlyRow.due} />
          }
          skeleton={SKELETON}
          empty={
            kept.length > 0 ? (
              <EmptyState
                compact
                title={t('horses.list.noMatch')}
                message={t('horses.list.noMatchHint')}
                action={{
                  variant: 'white',
                  title: t('horses.list.showAll'),
                  onPress: showAll,
                }}
              />
            ) : (
              <EmptyState
                icon={HorseIcon}
                title={t('horses.list.empty')}
                message={t('horses.list.emptyHint')}
                action={{title: t('horses.list.addFirst'), onPress: add}}
              />
            )
          }
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  views: {marginTop: -spacing.sm, marginBottom: spacing.sm},
  banner: {marginBottom: spacing.sm},
  spaced: {paddingBottom: spacing.sm},
});
