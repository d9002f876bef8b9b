export * from './DateField';
export * from './EditorScreen';
export * from './FieldFrame';
export * from './FormError';
export * from './FormSheet';
export * from './NumberFields';
export * from './SelectFields';
export * from './TextField';
