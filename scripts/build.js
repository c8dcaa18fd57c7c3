import { prepare } from './steps/prepare.js';

prepare();
