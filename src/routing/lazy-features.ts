// Everything that the first screen does not need. One module, so that it loads as one chunk.
export * from '@/features/board';
export * from '@/features/game';
export * from '@/features/rotation';
export * from '@/features/schedule';
export * from '@/features/settings';
export * from '@/features/stats';
export * from '@/features/team';
export * from '@/features/transfer';
