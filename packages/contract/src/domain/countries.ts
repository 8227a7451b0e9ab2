interface CountryConfig {
  currency: string;
  locale: string;
  features: { groupPayment: boolean };
}

export type CountryCode = 'AR';

export const COUNTRY_CONFIG: Record<CountryCode, CountryConfig> = {
  AR: { currency: 'ARS', locale: 'es-AR', features: { groupPayment: true } },
};

/** Account balances are denominated in this country's currency. */
export const LAUNCH_COUNTRY: CountryCode = 'AR';
