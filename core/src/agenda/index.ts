export * from './mine';
