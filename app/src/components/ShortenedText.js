import {excerptOf} from '@equestrian/rules';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** Someone's own words. A long text ends in "More", which shows the rest in place. */
export const ShortenedText = ({text}) => {
  const {t} = useTranslation();
  const [expanded, setExpanded] = useState(false);
  const excerpt = !expanded && excerptOf(text);

  return excerpt ? (
    <Touchable onPress={() => setExpanded(true)}>
      <Text tone="long">
        {t('feed.post.excerpt', {excerpt})}
        <Text variant="bodyStrong" tone="brand">
          {t('common.more')}
        </Text>
      </Text>
    </Touchable>
  ) : (
    <Text selectable tone="long">
      {text}
    </Text>
  );
};
