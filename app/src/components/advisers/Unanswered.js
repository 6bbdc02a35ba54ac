import {REPLY_SECONDS} from '@equestrian/rules';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Spinner} from '../base';
import {useAskAgain} from '../../hooks/advisers/useAskAgain';
import {errorMessage} from '../../i18n';
import {Bubble} from './Bubble';
import {DailyLimit} from './DailyLimit';

/** Stands in a reply's place: a wait, then "Try again". */
export const Unanswered = ({question}) => {
  const {t} = useTranslation();
  const askAgain = useAskAgain(question);
  // Timed here: the server may be out of reach, and the phone's clock wrong.
  const [late, setLate] = useState(false);
  const failed = question.status === 'failed';

  useEffect(() => {
    const timer = setTimeout(() => setLate(true), REPLY_SECONDS * 1000);
    return () => clearTimeout(timer);
  }, []);

  if (!failed && !late) {
    return (
      <Bubble>
        <Spinner aria-label={t('advisers.chat.waiting')} />
      </Bubble>
    );
  }
  if (askAgain.error?.code === 'daily_limit') {
    return <DailyLimit />;
  }
  return (
    <Banner
      message={
        askAgain.error
          ? errorMessage(askAgain.error)
          : t(failed ? 'advisers.chat.failed' : 'advisers.chat.late')
      }
      action={{
        title: t('advisers.chat.tryAgain'),
        loading: askAgain.isPending,
        onPress: () => askAgain.mutate(),
      }}
    />
  );
};
