import {excerptOf} from '@equestrian/rules';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Excerpt} from './Excerpt';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** Someone's own words. A long text ends in "More", which shows the rest in place. */
export const ShortenedText = ({text, style}) => {
  const {t} = useTranslation();
  const [expanded, setExpanded] = useState(false);
  const excerpt = !expanded && excerptOf(text);

  return excerpt ? (
    <Touchable
      accessibilityHint={t('common.moreHint')}
      style={style}
      onPress={() => setExpanded(true)}>
      <Excerpt excerpt={excerpt} />
    </Touchable>
  ) : (
    <Text selectable tone="long" style={style}>
      {text}
    </Text>
  );
};
