import { serve } from '../serve.js';

await serve(process.env).catch((error) => {
    console.error(error.message);
    process.exitCode = 1;
});
