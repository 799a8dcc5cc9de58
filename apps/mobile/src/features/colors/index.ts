export { ColorSheet } from './ui/ColorSheet';
