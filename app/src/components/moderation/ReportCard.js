import {REPORT_REASONS, canTeach, reportedKinds} from '@equestrian/rules';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge, Button, Card, Overline, Text, useConfirm} from '../base';
import {useResolveReport} from '../../hooks/moderation/useReports';
import {formatAgo} from '../../i18n';
import {spacing} from '../../theme';
import {ReportedContent} from './ReportedContent';

const DECISIONS = {
  hide: {variant: 'danger', body: {hide: true}},
  restore: {variant: 'white', body: {hide: false}},
  resolve: {variant: 'white', body: {}},
};

const decisionsFor = ({status, content}, kind) =>
  [
    kind !== 'reply' &&
      !content.deleted &&
      (content.hidden ? 'restore' : 'hide'),
    status === 'open' && 'resolve',
  ].filter(Boolean);

export const ReportCard = ({report}) => {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const resolution = useResolveReport(report.id);
  const {reason, details, reporter, content} = report;
  const [kind] = reportedKinds(report);
  const decisions = decisionsFor(report, kind);

  // The one decision that restoring does not wholly undo.
  const decide = async body => {
    const endsClasses =
      body.hide && kind === 'profile' && canTeach(content.author);
    const isAgreed =
      !endsClasses ||
      (await confirm({
        title: t('moderation.queue.hideTrainer', {
          name: content.author.displayName,
        }),
        message: t('moderation.queue.endsClasses'),
        confirmLabel: t('moderation.queue.hideTrainerConfirm'),
        destructive: true,
      }));
    if (isAgreed) {
      resolution.mutate(body);
    }
  };

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Overline aside={formatAgo(report.createdAt)}>
          {t(`moderation.kinds.${kind}`)}
        </Overline>
        <Text role="heading" variant="cardTitle">
          {REPORT_REASONS.includes(reason)
            ? t(`moderation.reasons.${reason}`)
            : reason}
        </Text>
        {Boolean(details) && <Text tone="long">{details}</Text>}
        <Text variant="small" tone="muted">
          {reporter
            ? t('moderation.queue.reporter', {handle: reporter.handle})
            : t('moderation.queue.deletedReporter')}
        </Text>
      </View>
      <ReportedContent content={content} reported={report.reported} />
      {content.hidden && (
        <Badge
          tone="danger"
          icon={EyeOff}
          title={t('moderation.queue.hidden')}
          style={styles.badge}
        />
      )}
      {decisions.length > 0 && (
        <View style={styles.actions}>
          {decisions.map(name => {
            const {variant, body} = DECISIONS[name];
            return (
              <Button
                key={name}
                small
                variant={variant}
                title={t(`moderation.queue.${name}`)}
                disabled={resolution.isPending}
                loading={resolution.isPending && resolution.variables === body}
                onPress={() => decide(body)}
                style={styles.action}
              />
            );
          })}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  summary: {gap: spacing.xs},
  badge: {alignSelf: 'flex-start'},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  action: {flexGrow: 1, minWidth: '45%'},
});
