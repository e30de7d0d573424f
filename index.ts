// First, because other modules use the Intl polyfills and the zod settings as they load.
import '@/lib/i18n';
import '@/lib/zodConfig';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { registerApp } from '@/app/registerApp';
import { readAppConfig } from '@/config/appConfig';
import { initializeClient } from '@/lib/firebase/client';

// In Google's sign-in popup, returns the result before navigation rewrites the address.
maybeCompleteAuthSession();
initializeClient(readAppConfig());
registerApp(async () => (await import('@/app/productionApp')).deferredApp);
