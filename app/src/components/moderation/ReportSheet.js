import {REPORT_REASONS, TEXT_LIMITS, reportedKinds} from '@equestrian/rules';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Chip,
  ChipRow,
  FieldFrame,
  FormField,
  SubmitButton,
  Text,
} from '../base';
import {useReportForm} from '../../hooks/moderation/useReportForm';
import {SheetFrame} from '../base/overlays/SheetFrame';

export const ReportSheet = ({target, onSent, answer, sheet}) => {
  const {t} = useTranslation();
  const [kind] = reportedKinds(target);
  const form = useReportForm(target, report => {
    answer(report);
    onSent();
  });
  const {field, fieldState} = useController({
    control: form.control,
    name: 'reason',
  });

  return (
    <SheetFrame
      {...sheet}
      title={t(`moderation.report.title.${kind}`)}
      footer={<SubmitButton form={form} title={t('moderation.report.send')} />}>
      <Text tone="muted">
        {t(
          kind === 'reply'
            ? 'moderation.report.replyNote'
            : 'moderation.report.note',
        )}
      </Text>
      <FieldFrame
        label={t('moderation.report.reason')}
        error={fieldState.error}>
        <ChipRow
          wrap
          role="radiogroup"
          aria-label={t('moderation.report.reason')}>
          {REPORT_REASONS.map(reason => (
            <Chip
              key={reason}
              title={t(`moderation.reasons.${reason}`)}
              selected={reason === field.value}
              onPress={() => field.onChange(reason)}
            />
          ))}
        </ChipRow>
      </FieldFrame>
      <FormField
        multiline
        control={form.control}
        name="details"
        label={t('moderation.report.details')}
        aside={t('common.optional')}
        limit={TEXT_LIMITS.comment}
      />
    </SheetFrame>
  );
};
