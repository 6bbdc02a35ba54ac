import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../base';
import {formatDate} from '../../i18n';
import {spacing} from '../../theme';
import {repeatText} from '../calendar/wording';
import {joinFacts} from '../horses/horseFacts';
import {PhotoStrip} from '../records/PhotoStrip';

/** A record, or care that is due, with its notes in full and its photos. */
export const CareRow = ({care, action}) => {
  const {t} = useTranslation();
  const {kind, title, notes, doneAt, startAt, repeatWeeks} = care;
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small" tone="muted">
          {joinFacts([
            t(`calendar.kinds.${kind}`),
            formatDate(doneAt ?? startAt),
            repeatWeeks && repeatText(repeatWeeks),
            care.madeBy?.displayName &&
              t('sharers.recordedBy', {name: care.madeBy.displayName}),
          ])}
        </Text>
        {Boolean(notes) && (
          <Text variant="small" tone="long">
            {notes}
          </Text>
        )}
        <PhotoStrip photos={care.attachments ?? []} />
      </View>
      {action}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1, gap: spacing.xs},
});
