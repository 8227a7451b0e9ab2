interface CountryConfig {
  currency: string;
  locale: string;
  /** For dates that belong to no venue, such as those of ledger entries. */
  timeZone: string;
  features: { groupPayment: boolean };
}

export type CountryCode = 'AR';

export const COUNTRY_CONFIG: Record<CountryCode, CountryConfig> = {
  AR: {
    currency: 'ARS',
    locale: 'es-AR',
    timeZone: 'America/Argentina/Buenos_Aires',
    features: { groupPayment: true },
  },
};

/** Account balances are denominated in this country's currency. */
export const LAUNCH_COUNTRY: CountryCode = 'AR';
