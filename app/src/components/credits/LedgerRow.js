import {StyleSheet} from 'react-native';
import {Divider, ListRow, Text} from '../base';
import {formatDay, formatNumber} from '../../i18n';
import {joinFacts} from '../horses/horseFacts';

/** A line of a ledger: what and when at the left, the signed amount at the right. */
export const LedgerRow = ({
  entry: {delta, createdAt},
  title,
  detail,
  divided,
  action,
}) => (
  <>
    {divided && <Divider />}
    <ListRow
      title={title}
      subtitle={joinFacts([detail, formatDay(createdAt)])}
      trailing={
        <Text variant="cardTitle" tone={delta > 0 ? 'success' : 'main'}>
          {(delta > 0 ? '+' : '−') + formatNumber(Math.abs(delta))}
        </Text>
      }
      action={action}
      style={styles.row}
    />
  </>
);

const styles = StyleSheet.create({
  row: {paddingHorizontal: 0},
});
