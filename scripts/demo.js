import { prepare } from './steps/prepare.js';

prepare();
console.log('\n▸ Starting the demo');
await import('../server/demo/main.js');
