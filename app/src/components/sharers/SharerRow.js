import {useTranslation} from 'react-i18next';
import {Button} from '../base';
import {useRemoveSharer} from '../../hooks/sharers/useSharers';
import {formatDate} from '../../i18n';
import {PersonRow} from '../profile/PersonRow';

export const SharerRow = ({horse, sharer}) => {
  const {t} = useTranslation();
  const {start, isPending, what} = useRemoveSharer(horse, sharer);
  return (
    <PersonRow
      person={sharer}
      subtitle={[
        `@${sharer.handle}`,
        t(`sharers.since.${sharer.status}`, {date: formatDate(sharer.since)}),
      ].join('\n')}
      action={
        horse.canEdit && (
          <Button
            small
            variant="plain"
            tone="danger"
            title={t(`sharers.${what}.title`)}
            label={t(`sharers.${what}.label`, {name: sharer.displayName})}
            loading={isPending}
            onPress={start}
          />
        )
      }
    />
  );
};
