import {useTranslation} from 'react-i18next';
import {Text} from './Text';

/** The start of a long text, ending in "More". */
export const Excerpt = ({excerpt}) => {
  const {t} = useTranslation();
  return (
    <Text tone="long">
      {t('common.excerpt', {excerpt})}
      <Text variant="bodyStrong" tone="brand">
        {t('common.more')}
      </Text>
    </Text>
  );
};
