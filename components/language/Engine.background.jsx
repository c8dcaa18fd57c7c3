export { EngineView as default } from './EngineView';
