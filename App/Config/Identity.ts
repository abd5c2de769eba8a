export const APP_NAME = 'Kymo';
