import {ReportSheet} from './ReportSheet';
import {showDialog} from '../base/overlays/store';

const report = target => showDialog(ReportSheet, {target});

/** `report(target)` opens the report sheet for `{postId}`, `{commentId}`, `{userId}` or `{aiMessageId}`. */
export const useReport = () => report;
