import {ReportSheet} from '../../components/moderation/ReportSheet';
import {showDialog} from '../../components/overlays/store';

const report = target => showDialog(ReportSheet, {target});

/** `report(target)` opens the report sheet for `{postId}`, `{commentId}`, `{userId}` or `{aiMessageId}`. */
export const useReport = () => report;
