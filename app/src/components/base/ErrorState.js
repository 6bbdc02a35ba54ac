import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {isGone} from '../../api/errors';
import {errorMessage} from '../../i18n';
import {EmptyState} from './EmptyState';

/** Why something didn't load, with Retry wherever trying again could help. */
export const ErrorState = ({error, offline, onRetry, ...props}) => {
  const {t} = useTranslation();
  const icon = offline ? WifiOff : CircleAlert;

  if (isGone(error)) {
    return (
      <EmptyState
        icon={EyeOff}
        title={t('common.failed.goneTitle')}
        message={errorMessage(error)}
        {...props}
      />
    );
  }
  return (
    <EmptyState
      icon={!props.compact && icon}
      title={t(offline ? 'common.offline.title' : 'common.failed.title')}
      message={offline ? t('common.offline.message') : errorMessage(error)}
      action={onRetry && {title: t('common.retry'), onPress: () => onRetry()}}
      {...props}
    />
  );
};
