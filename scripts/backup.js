import { backUp } from '../server/backup/backups.js';
import { runOnFolder } from '../server/backup/command.js';

await runOnFolder('backup', backUp);
