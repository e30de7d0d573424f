import path from 'node:path';
import { onRequest } from 'firebase-functions/https';
import { FUNCTIONS_REGION } from '@/constants/backend';
import { createWebApp } from '@/functions/web/createWebApp';

export const web = onRequest(
  { region: FUNCTIONS_REGION },
  createWebApp({ webRoot: path.join(__dirname, 'web') }),
);
