import {openAdviser} from './adapters/advisers/index.js';
import {openIdentityProviders} from './adapters/identity/index.js';
import {openPayments} from './adapters/payments/index.js';
import {openStorage} from './adapters/storage/index.js';
import {openDatabase} from './db/index.js';
import {claimDatabase} from './db/installation.js';
import {tidyStoredText} from './db/tidyStoredText.js';
import {createViewerLoader} from './features/auth/access.js';
import {createTokens} from './features/auth/tokens.js';
import {createLog} from './log.js';

/** Opens everything that features depend on, each part chosen by the settings. */
export async function openServices(settings) {
  const log = createLog(settings);
  const db = await openDatabase(settings, log);
  const backgroundWork = new Set();
  const close = async () => {
    while (backgroundWork.size > 0) {
      await Promise.all(backgroundWork);
    }
    await db.close();
  };

  try {
    const {localTokenSecret} = await claimDatabase(db, settings.mode);
    await tidyStoredText(db);
    return {
      settings,
      log,
      db,
      tokens: await createTokens(settings.TOKEN_SECRET ?? localTokenSecret),
      viewers: createViewerLoader(db),
      identityProviders: openIdentityProviders(settings, log),
      storage: await openStorage(settings, log),
      adviser: await openAdviser(settings, log),
      payments: await openPayments(settings),
      /** Lets work outlive its request: a failure is logged, and shutdown waits for it. */
      inBackground(work) {
        const tracked = work
          .catch(error =>
            log.error({err: error.cause ?? error}, 'background work failed'),
          )
          .finally(() => backgroundWork.delete(tracked));
        backgroundWork.add(tracked);
      },
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
