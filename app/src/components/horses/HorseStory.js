import {excerptOf} from '@equestrian/rules';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text, Touchable} from '..';

/** A long story is shortened like a post, so that the family stays in sight. */
export const HorseStory = ({story, style}) => {
  const {t} = useTranslation();
  const [expanded, setExpanded] = useState(false);
  const excerpt = expanded ? null : excerptOf(story);

  return excerpt ? (
    <Touchable
      accessibilityHint={t('horses.page.wholeStory')}
      onPress={() => setExpanded(true)}
      style={style}>
      <Text tone="long">
        {t('horses.page.excerpt', {excerpt})}
        <Text variant="bodyStrong" tone="brand">
          {t('common.more')}
        </Text>
      </Text>
    </Touchable>
  ) : (
    <Text selectable tone="long" style={style}>
      {story}
    </Text>
  );
};
