export * from './format';
export * from './translations';
