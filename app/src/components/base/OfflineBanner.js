import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {useOnline} from '../../api/useOnline';
import {Banner} from './Banner';

/** Shows only while there is no connection. */
export const OfflineBanner = ({message, style}) => {
  const {t} = useTranslation();
  const online = useOnline();

  if (online) {
    return null;
  }
  return (
    <Banner
      icon={WifiOff}
      title={t('common.offline.banner')}
      message={message ?? t('common.offline.showingSaved')}
      style={style}
    />
  );
};
