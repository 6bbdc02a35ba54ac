import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Card, Text} from '../base';
import {useOutbox} from '../../hooks/useOutbox';
import {errorMessage, formatDay} from '../../i18n';
import {spacing} from '../../theme';

/** Ticks that the server would not take stay here, with their notes, until discarded. */
export const RefusedTicks = () => {
  const {t} = useTranslation();
  const {items, add, retry, discard} = useOutbox('tick');

  return items
    .filter(({error}) => error)
    .map(
      ({id, error, payload, payload: {title, doneAt, note, photos = []}}) => (
        <Card key={id} dashed style={styles.card}>
          <Text variant="row">
            {t('calendar.diary.refused', {title, day: formatDay(doneAt)})}
          </Text>
          {Boolean(note) && (
            <Text selectable variant="small" tone="long">
              {note}
            </Text>
          )}
          <Text variant="small" tone="danger">
            {errorMessage(error)}
          </Text>
          {photos.length > 0 && (
            <Button
              small
              variant="quiet"
              title={t('records.photos.sendWithout')}
              onPress={() => add({...payload, photos: []}, id)}
            />
          )}
          <View style={styles.actions}>
            <Button
              small
              variant="plain"
              tone="danger"
              title={t('common.discard')}
              onPress={() => discard(id)}
            />
            <Button
              small
              variant="quiet"
              title={t('common.retry')}
              onPress={() => retry(id)}
            />
          </View>
        </Card>
      ),
    );
};

const styles = StyleSheet.create({
  card: {gap: spacing.xs},
  actions: {flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.xl},
});
