import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../base';
import {formatDay, formatMonth} from '../../i18n';
import {radii, spacing} from '../../theme';
import {HorsePhoto} from '../horses/HorsePhoto';
import {disciplineName} from './personLine';
import {PersonRow} from './PersonRow';

const REASON_WORDS = {
  followed: ({by}) => ({count: by.length, one: by[0], another: by[1]}),
  region: ({place}) => ({place}),
  discipline: ({discipline}) => ({discipline: disciplineName(discipline)}),
  active: ({at}) => ({day: formatDay(at)}),
  joined: ({at}) => ({month: formatMonth(at)}),
};

/** A row of a search or of the suggestions, with enough to tell whether to follow. */
export const FoundPersonRow = ({person, divided}) => {
  const {t} = useTranslation();
  const {region, disciplines, horses, reason} = person;
  const facts = [region, disciplines.map(disciplineName).join(', ')]
    .filter(Boolean)
    .join(' · ');
  const horseNames = horses.map(({name}) => name).join(', ');
  const why =
    reason &&
    t(
      `profile.search.reason.${reason.kind}`,
      REASON_WORDS[reason.kind](reason),
    );

  return (
    <PersonRow person={person} divided={divided}>
      {Boolean(facts || horseNames || why) && (
        <>
          {Boolean(facts) && (
            <Text variant="small" numberOfLines={2}>
              {facts}
            </Text>
          )}
          {horses.length > 0 && (
            <View style={styles.horses}>
              {horses.map(horse => (
                <HorsePhoto
                  key={horse.id}
                  horse={horse}
                  size={36}
                  radius={radii.row}
                />
              ))}
              <Text
                variant="caption"
                tone="muted"
                numberOfLines={2}
                style={styles.names}>
                {horseNames}
              </Text>
            </View>
          )}
          {why && (
            <Text variant="captionStrong" tone="muted" numberOfLines={2}>
              {why}
            </Text>
          )}
        </>
      )}
    </PersonRow>
  );
};

const styles = StyleSheet.create({
  horses: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  names: {flex: 1, marginLeft: spacing.xs},
});
