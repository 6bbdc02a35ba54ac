// Our prices are in ISO 4217 minor units. Hyperswitch has a table of its own
// (`Currency` in its common_enums crate), which differs for ISK, IRR and MGA.
import {decimalsOf} from '../../rules.js';

const CURRENCIES_BY_DECIMALS = {
  0: 'BIF CLP DJF GNF IRR JPY KMF KRW MGA PYG RWF UGX VND VUV XAF XOF XPF',
  2: `AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BMD BND BOB BRL
      BSD BTN BWP BYN BZD CAD CDF CHF CNY COP CRC CUP CVE CZK DKK DOP DZD EGP
      ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD HKD HNL HRK HTG HUF IDR
      ILS INR ISK JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MKD
      MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN
      PGK PHP PKR PLN QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SLL SOS
      SRD SSP STN SVC SYP SZL THB TJS TMT TOP TRY TTD TWD TZS UAH USD UYU UZS
      VES WST XCD YER ZAR ZMW ZWL`,
  3: 'BHD IQD JOD KWD LYD OMR TND',
};

const DECIMALS = new Map(
  Object.entries(CURRENCIES_BY_DECIMALS).flatMap(([decimals, codes]) =>
    codes.split(/\s+/).map(code => [code, Number(decimals)]),
  ),
);

export const knowsCurrency = currency => DECIMALS.has(currency);

/** Has a fraction when the price is finer than Hyperswitch counts. */
export const toAmount = (priceMinor, currency) =>
  (priceMinor * 10 ** DECIMALS.get(currency)) / 10 ** decimalsOf(currency);

export const toPriceMinor = (amount, currency) =>
  (amount * 10 ** decimalsOf(currency)) / 10 ** DECIMALS.get(currency);
