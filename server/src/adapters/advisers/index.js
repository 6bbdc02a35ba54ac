import {standIn} from './standIn.js';

/**
 * An adviser has `isStandIn`, `readsImages()`, `stop()` and `advise(brief)`.
 *
 * A brief is `{adviser, question, history, records, plan?, image?}`. The advice
 * is `{text}` with, as the brief calls for them, `sessions`, `showStallions` or
 * `xray`. It is only a proposal: `features/advisers/advice.js` applies the rules.
 */
export async function openAdviser(settings, log) {
  if (!settings.AI_BASE_URL) {
    return standIn;
  }
  const {openModel} = await import('./model.js');
  return openModel(settings, log);
}
