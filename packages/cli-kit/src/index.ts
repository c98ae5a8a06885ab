export * from './secret-file';
export * from './terminal';
