import {findLinks} from '@equestrian/rules';
import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useConfirm, useToast} from '../../components/base';

/** Returns the function that opens an address outside the app. */
export function useOpenLink() {
  const {t} = useTranslation();
  const toast = useToast();
  return url =>
    Linking.openURL(url).catch(() => toast.error(t('feed.link.failed')));
}

/** ShortenedText's `links`: the addresses in a text, and the handles among its `mentions`. */
export function useTextLinks(text, mentions) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const openLink = useOpenLink();
  const found = useMemo(() => findLinks(text), [text]);

  // What was typed may only look like the domain that opens.
  const askToOpen = async (url, domain) => {
    const confirmed = await confirm({
      title: t('feed.link.question'),
      message: t('feed.link.leadsTo', {domain}),
      confirmLabel: t('feed.link.open'),
    });
    if (confirmed) {
      openLink(url);
    }
  };

  return found.flatMap(({url, domain, handle, ...span}) => {
    if (url) {
      return {...span, underlined: true, onPress: () => askToOpen(url, domain)};
    }
    const userId = mentions?.find(each => each.handle === handle)?.userId;
    return userId
      ? {...span, onPress: () => navigation.push('Profile', {userId})}
      : [];
  });
}
