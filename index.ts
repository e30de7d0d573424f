// First, because it installs the Intl polyfills that other modules use as they load.
import '@/lib/i18n';
import { registerApp } from '@/app/registerApp';
import { readAppConfig } from '@/config/appConfig';
import { initializeClient } from '@/lib/firebase/client';

initializeClient(readAppConfig());
registerApp(async () => (await import('@/app/productionApp')).deferredApp);
