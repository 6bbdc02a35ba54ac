import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Link from 'lucide-react-native/icons/link';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable} from '../base';
import {useOpenLink} from '../../hooks/feed/useTextLinks';
import {colors, radii, spacing} from '../../theme';

/** The domain is never shortened: its end is the part that says where a link leads. */
export const LinkTile = ({url, domain}) => {
  const {t} = useTranslation();
  const open = useOpenLink();

  return (
    <Touchable
      role="link"
      label={t('feed.link.label', {domain})}
      onPress={() => open(url)}
      style={styles.tile}>
      <View style={styles.mark}>
        <Icon icon={Link} size={18} tone="brand" />
      </View>
      <View style={styles.words}>
        <Text variant="row">{domain}</Text>
        <Text variant="caption" tone="muted">
          {t('feed.link.outside')}
        </Text>
      </View>
      <Icon icon={ArrowUpRight} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginVertical: spacing.xs,
    padding: 10,
    paddingRight: spacing.md,
    borderRadius: radii.photo,
    backgroundColor: colors.tile,
  },
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
  words: {flex: 1},
});
