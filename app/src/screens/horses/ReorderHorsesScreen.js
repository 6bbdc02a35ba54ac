import {isPastHorse} from '@equestrian/rules';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Banner,
  Button,
  ModalHeader,
  Screen,
  Text,
  useLeaveGuard,
} from '../../components/base';
import {ReorderList} from '../../components/horses/ReorderList';
import {inOrder} from '../../cache/horses';
import {useReorderHorses} from '../../hooks/horses/useHorseChanges';
import {useOwnHorses} from '../../hooks/horses/useHorses';
import {errorMessage, locale} from '../../i18n';
import {spacing} from '../../theme';

export const ReorderHorsesScreen = ({navigation}) => {
  const {t} = useTranslation();
  const saved = (useOwnHorses().data ?? []).filter(
    horse => !isPastHorse(horse),
  );
  const reorder = useReorderHorses();
  const [order, setOrder] = useState([]);
  const horses = inOrder(saved, order);
  const ids = horses.map(({id}) => id);
  const release = useLeaveGuard(
    ids.some((id, place) => id !== saved[place].id),
  );

  const move = (id, place) => {
    const others = ids.filter(other => other !== id);
    setOrder([...others.slice(0, place), id, ...others.slice(place)]);
  };

  const sortByName = () => {
    const {compare} = new Intl.Collator(locale, {numeric: true});
    setOrder(horses.sort((a, b) => compare(a.name, b.name)).map(({id}) => id));
  };

  const save = () =>
    reorder.mutate(ids, {
      onSuccess() {
        release();
        navigation.goBack();
      },
    });

  return (
    <Screen
      footer={
        reorder.isError ? (
          <Banner tone="danger" message={errorMessage(reorder.error)} />
        ) : (
          <Text centred variant="small" tone="muted">
            {t('horses.reorder.hint')}
          </Text>
        )
      }>
      <ModalHeader
        title={t('horses.reorder.title')}
        action={
          <Button
            small
            title={t('common.save')}
            loading={reorder.isPending}
            onPress={save}
          />
        }
      />
      <View style={styles.tools}>
        <Text variant="small" tone="muted" style={styles.purpose}>
          {t('horses.reorder.purpose')}
        </Text>
        <Button
          small
          variant="plain"
          title={t('horses.reorder.byName')}
          onPress={sortByName}
        />
      </View>
      <ReorderList horses={horses} onMove={move} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.formGutter,
  },
  purpose: {flex: 1},
});
