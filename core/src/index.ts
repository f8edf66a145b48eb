export * from './domain';
export * from './limits';
export * from './relayContract';
export * from './scoring';
export * from './text';
