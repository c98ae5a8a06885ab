export * from './secret-file';
export * from './spreadsheet';
export * from './terminal';
