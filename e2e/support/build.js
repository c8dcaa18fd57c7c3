export { buildWebIfNeeded as default } from '../../scripts/steps/buildWeb.js';
