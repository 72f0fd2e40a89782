export * from './flight-repository';
export * from './open-flight-database';
export * from './settings-repository';
