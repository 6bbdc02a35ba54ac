import {decimalsOf} from '@equestrian/rules';
import {formatDay, formatNumber, i18n} from '../../i18n';

export const creditsText = count => i18n.t('credits.count', {count});

export const creditsUnit = count => i18n.t('credits.unit', {count});

/** "£90", or "£42.50". */
export function priceText(priceMinor, currency) {
  const decimals = decimalsOf(currency);
  const price = priceMinor / 10 ** decimals;
  return formatNumber(price, {
    style: 'currency',
    currency,
    minimumFractionDigits: Number.isInteger(price) ? 0 : decimals,
    maximumFractionDigits: decimals,
  });
}

/** Ledgers outlast accounts: `person` is null or nameless after a deletion or a block. */
export const nameOf = person =>
  person?.displayName || i18n.t('credits.unnamed');

export const paymentText = ({paymentRef, priceMinor, currency}) =>
  paymentRef
    ? i18n.t('credits.wallet.byCard', {price: priceText(priceMinor, currency)})
    : i18n.t('credits.wallet.inPerson');

export const mispaidText = ({createdAt, priceMinor, currency, paymentRef}) =>
  i18n.t('credits.wallet.mispaid', {
    day: formatDay(createdAt),
    price: priceText(priceMinor, currency),
    paymentRef,
  });

/** What tells a listed wallet from the others once its trainer's name is gone. */
export const walletClue = ({lastClass, changedAt}) =>
  lastClass
    ? i18n.t('credits.wallets.lastClass', {
        title: lastClass.title,
        day: formatDay(lastClass.startAt),
      })
    : i18n.t('credits.wallets.bought', {day: formatDay(changedAt)});

/** A sentence for each of the `counts` that is above zero, from `credits.<occasion>`. */
export const warningsFor = (occasion, counts) =>
  Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => i18n.t(`credits.${occasion}.${name}`, {count}));
