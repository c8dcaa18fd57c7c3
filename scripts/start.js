import { prepare } from './steps/prepare.js';

prepare();
console.log('\n▸ Starting the server');
await import('../server/main.js');
