export { HomeScreen as MainTabs } from './HomeScreen';
