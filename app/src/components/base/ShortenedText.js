import {excerptOf} from '@equestrian/rules';
import {useRecyclingState} from '@shopify/flash-list';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Text} from './Text';
import {Touchable} from './Touchable';

const NO_LINKS = [];
// A screen reader cannot reach a link inside a button.
const NO_BUTTON = {role: 'none', accessible: false, tabIndex: -1};

/**
 * Someone's own words. Unless `full`, a long text ends in "More", which shows
 * the rest in place; a whole one takes `onPress`, with its `hint`. Each of
 * `links` is `{start, end, underlined, onPress}`.
 */
export const ShortenedText = ({
  text,
  links = NO_LINKS,
  full,
  hint,
  onPress,
  style,
}) => {
  const {t} = useTranslation();
  const [expanded, setExpanded] = useRecyclingState(false, [text]);
  const excerpt = useMemo(
    () => (full || expanded ? null : excerptOf(text)),
    [full, expanded, text],
  );
  const shown = excerpt || text;
  const shownLinks = links.filter(({start}) => start < shown.length);
  const hasLinks = shownLinks.length > 0;
  const words = hasLinks ? withLinks(shown, shownLinks) : shown;
  const expand = () => setExpanded(true);

  if (!excerpt && !onPress) {
    return (
      <Text selectable tone="long" style={style}>
        {words}
      </Text>
    );
  }
  return (
    <Touchable
      accessibilityHint={excerpt ? t('common.moreHint') : hint}
      onPress={excerpt ? expand : onPress}
      style={style}
      {...(hasLinks && NO_BUTTON)}>
      {excerpt ? (
        <Text tone="long">
          {words}
          {t('common.ellipsis')}
          <Text
            variant="bodyStrong"
            tone="brand"
            {...(hasLinks && {role: 'link', onPress: expand})}>
            {t('common.more')}
          </Text>
        </Text>
      ) : (
        <Text tone="long">{words}</Text>
      )}
    </Touchable>
  );
};

const withLinks = (text, links) => [
  ...links.flatMap(({start, end, underlined, onPress}, index) => [
    text.slice(links[index - 1]?.end, start),
    <Text
      key={start}
      role="link"
      tone="brand"
      variant={underlined ? 'body' : 'bodyStrong'}
      onPress={onPress}
      style={underlined && styles.underlined}>
      {text.slice(start, end)}
    </Text>,
  ]),
  text.slice(links.at(-1).end),
];

const styles = StyleSheet.create({
  underlined: {textDecorationLine: 'underline'},
});
