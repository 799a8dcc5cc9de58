export { ReplayPanel } from './ui/ReplayPanel';
