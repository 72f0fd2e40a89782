export { GraphPage } from './ui/GraphPage';
