import {useTranslation} from 'react-i18next';
import {useToast} from '../base';
import {showDialog} from '../base/overlays/store';
import {useBlock} from '../../hooks/profile/useBlock';
import {ReportSheet} from './ReportSheet';

/**
 * `report(target, author)` opens the report sheet for `{postId}`, `{commentId}`,
 * `{userId}` or `{aiMessageId}`. Its thanks offer to block the author, if there is one.
 */
export function useReport() {
  const {t} = useTranslation();
  const toast = useToast();
  const block = useBlock();

  return (target, author) =>
    showDialog(ReportSheet, {
      target,
      onSent: () =>
        toast.show(
          t('moderation.report.sent'),
          author && {
            title: t('profile.block.title'),
            onPress: () => block.start(author),
          },
        ),
    });
}
