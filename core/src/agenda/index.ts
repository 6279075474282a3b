export * from './days';
export * from './mine';
export * from './pieces';
export * from './quarters';
export * from './weekLayout';
