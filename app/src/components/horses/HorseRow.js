import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {radii, spacing} from '../../theme';
import {Badge} from '../base/Badge';
import {ListRow} from '../base/ListRow';
import {horseFacts, joinFacts, statusWord} from './horseFacts';
import {HorsePhoto} from './HorsePhoto';
import {useIsCramped} from './useIsCramped';

/** A ListRow for a horse. `subtitle` replaces its facts. */
export const HorseRow = ({horse, subtitle, style, ...props}) => {
  const hasRoom = !useIsCramped();
  const {t} = useTranslation();
  const status = !horse.former && statusWord(horse);
  const facts =
    subtitle ??
    (horse.former
      ? t('handover.former.nowWith', {handle: horse.owner.handle})
      : horseFacts(horse));

  return (
    <ListRow
      title={horse.name}
      titleLines={2}
      subtitle={joinFacts([facts, !hasRoom && status])}
      leading={<HorsePhoto horse={horse} size={44} radius={radii.row} />}
      trailing={hasRoom && status && <Badge title={status} />}
      style={[styles.row, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.md},
});
