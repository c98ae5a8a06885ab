import { z } from 'zod';
import type { Endpoint } from './endpoint';

export const metricsApi = {
  read: {
    method: 'GET',
    path: '/metrics',
    summary: "Read the fleet's, sites' and machines' figures in Prometheus' text format.",
    access: 'watch',
    textType: 'text/plain; version=0.0.4; charset=utf-8',
    replies: { 200: z.string() },
  },
} as const satisfies Record<string, Endpoint>;
