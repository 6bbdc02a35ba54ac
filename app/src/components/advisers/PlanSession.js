import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge, Divider, Icon, Text, Touchable} from '../base';
import {formatDayAndTime} from '../../i18n';
import {spacing} from '../../theme';

const TONES = {light: 'success', moderate: 'brand', hard: 'warning'};

/** With `onToggle` it is a checkbox. */
export const PlanSession = ({event, withNotes, ticked, onToggle}) => {
  const {t} = useTranslation();
  const {title, startAt, durationMin, intensity, notes} = event;
  const details = (
    <View style={styles.details}>
      <View style={styles.heading}>
        <Text variant="row" style={styles.title}>
          {title}
        </Text>
        <Badge
          tone={TONES[intensity]}
          title={t(`advisers.plan.intensity.${intensity}`)}
        />
      </View>
      <Text variant="chip" tone="long">
        {t('advisers.plan.session', {
          when: formatDayAndTime(startAt),
          minutes: durationMin,
        })}
      </Text>
      {withNotes && (
        <Text variant="small" tone="muted">
          {notes}
        </Text>
      )}
    </View>
  );

  return (
    <View role="listitem">
      <Divider />
      {onToggle ? (
        <Touchable
          role="checkbox"
          aria-checked={ticked}
          onPress={onToggle}
          style={styles.session}>
          <Icon
            icon={ticked ? SquareCheck : Square}
            size={22}
            tone={ticked ? 'brand' : 'muted'}
          />
          {details}
        </Touchable>
      ) : (
        <View style={styles.session}>{details}</View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  session: {flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm},
  details: {flex: 1},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
});
