export * from './arrange';
export * from './paint';
export * from './part';
export * from './shapes';
