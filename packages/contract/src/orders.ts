import { z } from 'zod';
import { idSchema } from './primitives';
import { modeSchema, type Mode } from './reports';
import { MINUTE } from './time';

export const commandTypeSchema = z.enum(['setMode', 'locate', 'restart', 'setPools']);
export type CommandType = z.infer<typeof commandTypeSchema>;

/** What a command asks for. */
export const orderSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('setMode'), payload: z.object({ mode: modeSchema }) }),
  z.object({ type: z.literal('locate'), payload: z.object({ on: z.boolean() }) }),
  z.object({ type: z.literal('restart'), payload: z.object({}) }),
  z.object({ type: z.literal('setPools'), payload: z.object({ profileId: idSchema }) }),
]);
export type Order = z.infer<typeof orderSchema>;

interface CommandTraits {
  /** An acked command with no result after this long fails as `unconfirmed`. */
  resultDeadlineMs: number;
  /** A machine takes such commands one at a time. */
  waitsItsTurn: boolean;
  /** It stops and starts mining: that adds load, and can wake a hibernating machine. */
  restartsMining: boolean;
  isOpenToScripts: boolean;
}

export const commandTraits: Record<CommandType, CommandTraits> = {
  setMode: {
    resultDeadlineMs: 5 * MINUTE,
    waitsItsTurn: true,
    restartsMining: false,
    isOpenToScripts: true,
  },
  locate: {
    resultDeadlineMs: MINUTE,
    waitsItsTurn: false,
    restartsMining: false,
    isOpenToScripts: false,
  },
  restart: {
    resultDeadlineMs: 10 * MINUTE,
    waitsItsTurn: true,
    restartsMining: true,
    isOpenToScripts: false,
  },
  setPools: {
    resultDeadlineMs: 10 * MINUTE,
    waitsItsTurn: true,
    restartsMining: true,
    isOpenToScripts: false,
  },
};

export const setsMode = (order: Order, mode: Mode): boolean =>
  order.type === 'setMode' && order.payload.mode === mode;

/** Whether it adds load to a site, and so goes in waves when many machines get it. */
export const goesInWaves = (order: Order): boolean =>
  commandTraits[order.type].restartsMining || setsMode(order, 'running');
