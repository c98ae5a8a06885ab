import pg from 'pg';

export const columnParsers = new pg.TypeOverrides();
// A calendar date stays YYYY-MM-DD. The driver would make it midnight in the server's time zone.
columnParsers.setTypeParser(pg.types.builtins.DATE, String);
