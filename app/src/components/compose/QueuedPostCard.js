import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button, Card, Icon, Text} from '../base';
import {useOnline} from '../../api/useOnline';
import {errorMessage} from '../../i18n';
import {radii, spacing} from '../../theme';
import {DraftPhoto} from './DraftPhoto';
import {ProgressBar} from './ProgressBar';
import {STATUS_LOOKS} from './statusLooks';

const OUTLOOK_WIDTH = 88;

export const QueuedPostCard = ({item, onRetry, onEdit, onDiscard}) => {
  const {t} = useTranslation();
  const {status, payload: draft} = item;
  const refused = status === 'refused';
  const {icon, tone} = STATUS_LOOKS[status];
  const excerpt = draft.text.trim() || draft.externalLink;

  return (
    <Card dashed testID="queued-post" style={styles.card}>
      <View style={styles.summary}>
        {draft.photos.length > 0 && (
          <DraftPhoto photo={draft.photos[0]} style={styles.photo} />
        )}
        <View style={styles.texts}>
          <View style={styles.heading}>
            <Icon icon={icon} size={16} strokeWidth={2.5} tone={tone} />
            <Text variant="row" tone={tone} style={styles.status}>
              {t(`compose.queued.${status}`)}
            </Text>
            {draft.photos.length > 0 && (
              <Text variant="caption" tone="muted">
                {t('compose.queued.photos', {count: draft.photos.length})}
              </Text>
            )}
          </View>
          {Boolean(excerpt) && (
            <Text variant="small" tone="long" numberOfLines={2}>
              {excerpt}
            </Text>
          )}
        </View>
      </View>

      {refused && (
        <Text role="alert" variant="chip" tone="danger">
          {errorMessage(item.error)}
        </Text>
      )}
      <View style={styles.footer}>
        {!refused && <Outlook item={item} />}
        <View style={[styles.footer, styles.buttons]}>
          <Button
            small
            variant="plain"
            tone="danger"
            title={t('common.discard')}
            onPress={onDiscard}
            style={styles.discard}
          />
          {status !== 'sending' && (
            <Button
              small
              variant="quiet"
              title={t('common.retry')}
              onPress={onRetry}
            />
          )}
          {refused && (
            <Button small title={t('common.edit')} onPress={onEdit} />
          )}
        </View>
      </View>
    </Card>
  );
};

const Outlook = ({item}) => {
  const {t} = useTranslation();
  const online = useOnline();
  const {fontScale} = useWindowDimensions();
  // With large text it takes a line of its own, above the buttons.
  const style = [styles.outlook, {flexBasis: OUTLOOK_WIDTH * fontScale}];
  if (item.status === 'sending') {
    return (
      <ProgressBar
        label={t('compose.queued.sending')}
        progress={item.progress}
        style={style}
      />
    );
  }
  const onlineOutlook = item.delay ? 'willRetry' : 'soon';
  return (
    <Text variant="caption" tone="muted" style={style}>
      {t(`compose.queued.${online ? onlineOutlook : 'whenOnline'}`)}
    </Text>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.md},
  summary: {flexDirection: 'row', gap: spacing.md},
  photo: {width: 56, height: 56, borderRadius: radii.photo},
  texts: {flex: 1, gap: 2},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  status: {flexGrow: 1, maxWidth: '85%'},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  buttons: {maxWidth: '100%'},
  outlook: {flexGrow: 1},
  discard: {paddingHorizontal: spacing.sm},
});
