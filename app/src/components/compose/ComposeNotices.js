import {useTranslation} from 'react-i18next';
import {Banner, OfflineBanner} from '../base';
import {errorMessage} from '../../i18n';

export const ComposeNotices = ({editing, refusal, composer}) => {
  const {t} = useTranslation();
  return (
    <>
      <OfflineBanner
        message={t(editing ? 'compose.offlineEdit' : 'compose.offline')}
      />
      {refusal && (
        <Banner
          tone="danger"
          title={t('compose.refused')}
          message={errorMessage(refusal)}
        />
      )}
      {composer.unsaved && (
        <Banner tone="danger" message={t('compose.draft.notSaved')} />
      )}
      {composer.restored && (
        <Banner
          tone="brand"
          title={t('compose.draft.restored')}
          action={{
            title: t('compose.draft.startOver'),
            onPress: composer.startOver,
          }}
        />
      )}
    </>
  );
};
