import {isBlankCareCard} from '@equestrian/rules';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  EmptyState,
  OfflineBanner,
  QueryState,
  Sheet,
} from '../base';
import {useOnline} from '../../api/useOnline';
import {useCareCard} from '../../hooks/records/useCareCard';
import {CareCard} from './CareCard';

/** Mount it to open it. */
export const CareCardSheet = ({horse, onClosed}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [visible, setVisible] = useState(true);
  const query = useCareCard(horse.id);
  const online = useOnline();
  const isBlank = query.data && isBlankCareCard(query.data);
  const close = () => setVisible(false);
  const edit = () => {
    close();
    navigation.push('CareCardEditor', {horseId: horse.id});
  };

  return (
    <Sheet
      visible={visible}
      overline={horse.name}
      title={t('records.card.title')}
      footer={
        horse.canEdit && (
          <Button
            variant={isBlank ? undefined : 'quiet'}
            title={t(isBlank ? 'records.card.write' : 'common.edit')}
            onPress={edit}
          />
        )
      }
      onClose={close}
      onClosed={onClosed}>
      <QueryState compact query={query}>
        {card => (
          <>
            <OfflineBanner />
            {online && query.isError && (
              <Banner
                message={t('records.card.unchecked')}
                action={{
                  title: t('common.retry'),
                  onPress: () => query.refetch(),
                }}
              />
            )}
            {isBlank ? (
              <EmptyState
                compact
                title={t('records.card.empty')}
                message={
                  horse.canEdit
                    ? t('records.card.emptyForOwner')
                    : t('records.card.emptyForSharer', {
                        name: horse.owner.displayName,
                      })
                }
              />
            ) : (
              <CareCard card={card} />
            )}
          </>
        )}
      </QueryState>
    </Sheet>
  );
};
