import * as z from 'zod';

// zod would compile parsers with `new Function`, which the web build's content security policy forbids.
z.config({ jitless: true });
