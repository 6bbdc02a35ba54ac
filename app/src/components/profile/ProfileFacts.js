import {readLink} from '@equestrian/rules';
import Link from 'lucide-react-native/icons/link';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge, Icon, Text, Touchable} from '../base';
import {useOpenLink} from '../../hooks/feed/useTextLinks';
import {spacing} from '../../theme';
import {disciplineName} from './personLine';

/** The domain is never shortened: its end is the part that says where a link leads. */
const Website = ({url}) => {
  const {t} = useTranslation();
  const open = useOpenLink();
  const {domain} = readLink(url);
  return (
    <Touchable
      role="link"
      label={t('feed.link.label', {domain})}
      onPress={() => open(url)}
      style={styles.fact}>
      <Icon icon={Link} size={16} tone="brand" />
      <Text variant="label" tone="brand" style={styles.words}>
        {domain}
      </Text>
    </Touchable>
  );
};

/** Whichever of region, website and disciplines a profile gives. */
export const ProfileFacts = ({user: {region, website, disciplines = []}}) =>
  Boolean(region || website || disciplines.length > 0) && (
    <View style={styles.stack}>
      {disciplines.length > 0 && (
        <View style={[styles.wrapping, styles.disciplines]}>
          {disciplines.map(each => (
            <Badge key={each} tone="brand" title={disciplineName(each)} />
          ))}
        </View>
      )}
      {Boolean(region || website) && (
        <View style={[styles.wrapping, styles.facts]}>
          {Boolean(region) && (
            <View style={styles.fact}>
              <Icon icon={MapPin} size={16} tone="muted" />
              <Text variant="label" tone="muted" style={styles.words}>
                {region}
              </Text>
            </View>
          )}
          {Boolean(website) && <Website url={website} />}
        </View>
      )}
    </View>
  );

const styles = StyleSheet.create({
  stack: {gap: spacing.sm},
  wrapping: {flexDirection: 'row', flexWrap: 'wrap'},
  disciplines: {gap: spacing.xs},
  facts: {columnGap: spacing.lg},
  fact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  words: {flexShrink: 1},
});
