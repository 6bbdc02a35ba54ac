import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import ShareIcon from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {IconButton, ScreenHeader, Text, useActionMenu} from '../base';
import {useReport} from '../moderation/useReport';
import {ShareButton} from '../shares/ShareButton';
import {useSession} from '../../contexts/SessionContext';
import {useBlock} from '../../hooks/profile/useBlock';
import {useShare} from '../../hooks/shares/useShares';

/** The fixed bar above a profile. It takes over the name once that has scrolled away. */
export const ProfileBar = ({user, isOwn, back, showsName}) => (
  <ScreenHeader
    back={back}
    actions={isOwn ? <OwnActions /> : user && <VisitorMenu user={user} />}>
    {showsName && (
      <Text variant="section" numberOfLines={1}>
        {user?.displayName}
      </Text>
    )}
  </ScreenHeader>
);

const OwnActions = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {user} = useSession();
  return (
    <>
      <IconButton
        icon={Search}
        label={t('profile.findPeople')}
        onPress={() => navigation.push('Search')}
      />
      <ShareButton target={{userId: user.id}} label={t('shares.profile')} />
      <IconButton
        icon={Settings}
        label={t('profile.settings.title')}
        onPress={() => navigation.push('Settings')}
      />
    </>
  );
};

const VisitorMenu = ({user}) => {
  const {t} = useTranslation();
  const showMenu = useActionMenu();
  const report = useReport();
  const block = useBlock();
  const share = useShare({userId: user.id});

  const open = () =>
    showMenu({
      actions: [
        {label: t('shares.profile'), icon: ShareIcon, onPress: share.start},
        {
          label: t('moderation.report.title.profile'),
          icon: Flag,
          onPress: () => report({userId: user.id}, user),
        },
        {
          label: t('profile.block.title'),
          icon: Ban,
          destructive: true,
          onPress: () => block.start(user),
        },
      ],
    });

  return (
    <IconButton
      icon={Ellipsis}
      label={t('profile.menu', {name: user.displayName})}
      loading={block.isPending || share.isPending}
      onPress={open}
    />
  );
};
