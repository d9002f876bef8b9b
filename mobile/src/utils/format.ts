export * from '@throughline/domain/format';
