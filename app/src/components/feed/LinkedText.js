import {ShortenedText} from '../base';
import {useTextLinks} from '../../hooks/feed/useTextLinks';

/** A ShortenedText whose https addresses and `mentions` can be tapped. */
export const LinkedText = ({text, mentions, ...props}) => (
  <ShortenedText text={text} links={useTextLinks(text, mentions)} {...props} />
);
