import { buildServer } from './build.js';
import { readSettings } from './platform/settings.js';
import { serve } from './serve.js';

await serve(() => buildServer(readSettings(process.env)));
