// Lets Expo's config loader import another TypeScript file.
import 'tsx/cjs';
import { createExpoConfig } from '../app.config';

export default createExpoConfig('../assets');
