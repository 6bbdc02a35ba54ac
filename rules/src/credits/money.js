// ISO 4217, as card processors count. Intl's own digits differ for some
// currencies, and from one phone to the next.
const NO_DECIMALS =
  /^(BIF|CLP|DJF|GNF|ISK|JPY|KMF|KRW|PYG|RWF|UGX|VND|VUV|XAF|XOF|XPF)$/;
const THREE_DECIMALS = /^(BHD|IQD|JOD|KWD|LYD|OMR|TND)$/;

export function decimalsOf(currency) {
  if (NO_DECIMALS.test(currency)) {
    return 0;
  }
  return THREE_DECIMALS.test(currency) ? 3 : 2;
}

/** "45", "45.5" and "45,50" in minor units; NaN for anything else. */
export function parsePrice(typed, currency) {
  const decimals = decimalsOf(currency);
  const [, whole, fraction = ''] =
    /^(\d+)(?:[.,](\d*))?$/.exec(typed.trim()) ?? [];
  return whole && fraction.length <= decimals
    ? Number(whole + fraction.padEnd(decimals, '0'))
    : NaN;
}

/** Minor units as a plain decimal, such as "45.50". */
export function priceToDecimal(priceMinor, currency) {
  const decimals = decimalsOf(currency);
  return (priceMinor / 10 ** decimals).toFixed(decimals);
}
