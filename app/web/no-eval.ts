import { config } from 'zod';

// The content policy forbids eval, and reports even zod's test for it.
config({ jitless: true });
