export * from './Header';
export * from './RecordScreen';
export * from './Screen';
export * from './ScrollContent';
