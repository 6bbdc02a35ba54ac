import {decimalsOf} from '@equestrian/rules';
import {formatNumber, i18n} from '../../i18n';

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

/** Ledgers outlast accounts: `person` is null after a deletion or a block. */
export const nameOf = person =>
  person?.displayName ?? i18n.t('credits.unnamed');

export const paymentText = ({paymentRef}) =>
  i18n.t(paymentRef ? 'credits.wallet.byCard' : 'credits.wallet.inPerson');
