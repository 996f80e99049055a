import { z } from 'zod';

// zod would try to compile its checks from text, which the page's content policy reports as a violation.
z.config({ jitless: true });
