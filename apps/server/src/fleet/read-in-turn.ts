import pLimit from 'p-limit';

/**
 * For each part of a whole fleet's read, outside any transaction. Every step of a tap waits while the
 * rows that have arrived are parsed, so only a few parts are asked for at once.
 */
export const readInTurn = pLimit(2);
