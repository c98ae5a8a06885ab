import { z } from 'zod';

// zod probes for `eval` when the first schema is made, which the web build's CSP reports.
z.config({ jitless: true });
