export { ExportPanel } from './ui/ExportPanel';
