export * from './folder-lock';
export * from './secret-file';
export * from './spreadsheet';
export * from './terminal';
