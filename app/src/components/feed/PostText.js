import {excerptOf} from '@equestrian/rules';
import {useRecyclingState} from '@shopify/flash-list';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Excerpt, Text, Touchable} from '../base';
import {spacing} from '../../theme';

/** A tap on a shortened text shows the rest in place; on a whole one, it opens the post. */
export const PostText = ({post: {id, text}, full, onOpen}) => {
  const {t} = useTranslation();
  const [expanded, setExpanded] = useRecyclingState(false, [id]);
  const excerpt = useMemo(
    () => (full || expanded ? null : excerptOf(text)),
    [full, expanded, text],
  );

  if (full) {
    return (
      <Text selectable tone="long" style={styles.text}>
        {text}
      </Text>
    );
  }
  return (
    <Touchable
      accessibilityHint={t(excerpt ? 'common.moreHint' : 'feed.post.openHint')}
      onPress={excerpt ? () => setExpanded(true) : onOpen}
      style={styles.text}>
      {excerpt ? (
        <Excerpt excerpt={excerpt} />
      ) : (
        <Text tone="long">{text}</Text>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  text: {justifyContent: 'center', paddingVertical: spacing.sm},
});
