#!/usr/bin/env node
if (process.argv[2] === 'serve') {
    const { serve } = await import('../server/serve.js');
    await serve(process.env);
} else {
    console.error('Usage: secret-note serve');
    process.exitCode = 2;
}
