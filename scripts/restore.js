import { restore } from '../server/backup/backups.js';
import { runOnFolder } from '../server/backup/command.js';

await runOnFolder('restore', restore);
