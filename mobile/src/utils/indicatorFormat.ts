export * from '@throughline/domain/indicatorFormat';
