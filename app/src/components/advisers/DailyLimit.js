import {DAILY_LIMIT_REACHED, dailyLimitResetsAt} from '@equestrian/rules';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {useTranslation} from 'react-i18next';
import {Banner} from '../base';
import {formatTime, translateMessage} from '../../i18n';

export const DailyLimit = () => {
  const {t} = useTranslation();
  return (
    <Banner
      icon={Hourglass}
      title={translateMessage(DAILY_LIMIT_REACHED)}
      message={t('advisers.chat.limitResets', {
        time: formatTime(dailyLimitResetsAt()),
      })}
    />
  );
};
