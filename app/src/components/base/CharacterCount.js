import {countCharacters} from '@equestrian/rules';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatNumber} from '../../i18n';
import {Text} from './Text';

/** Counts as the rules do: trimmed, in characters as a reader sees them. */
export const CharacterCount = ({text, limit, style}) => {
  const {t} = useTranslation();
  const count = countCharacters(text.trim(), limit * 10);

  return (
    <Text variant="caption" tone="muted" style={[styles.count, style]}>
      <Text variant="captionStrong" tone={count > limit ? 'danger' : 'main'}>
        {formatNumber(count)}
      </Text>
      {t('common.ofLimit', {limit: formatNumber(limit)})}
    </Text>
  );
};

const styles = StyleSheet.create({
  count: {alignSelf: 'flex-end'},
});
