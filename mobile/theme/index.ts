export * from './colors';
export * from './metrics';
export * from './springs';
export * from './typography';
