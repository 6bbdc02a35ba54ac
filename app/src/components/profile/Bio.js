import {excerptOf} from '@equestrian/rules';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text, Touchable} from '..';

/** A long one starts shortened, so that it cannot push the horses off the screen. */
export const Bio = ({text}) => {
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
