export * from './format';
export * from './notificationText';
export * from './translations';
