export { MainPage } from './ui/MainPage';
