export * from './colors';
export * from './icons';
export * from './layout';
export * from './results';
export * from './typography';
