import './native-modules';

export * from './doing';
export * from './looking';
export * from './phone';
export * from './server';
