import { existsSync } from 'node:fs';
import { createExpoConfig } from '@/app.config';

jest.mock('tsx/cjs', () => ({}));

process.env.EXPO_PUBLIC_LINK_ORIGIN = 'https://brindalo.example';
const config = createExpoConfig('./assets');

function getPluginOptions(pluginName) {
  const [, options] = config.plugins.find(([name]) => name === pluginName);
  return options;
}

test.each([
  config.icon,
  config.android.adaptiveIcon.foregroundImage,
  getPluginOptions('expo-notifications').icon,
  getPluginOptions('expo-splash-screen').image,
])('the image %s exists', (imagePath) => {
  expect(existsSync(imagePath)).toBe(true);
});

test('iOS opens links of the configured origin', () => {
  expect(config.ios.associatedDomains).toEqual(['applinks:brindalo.example']);
});

test('Android opens invitations and personal links of the configured origin', () => {
  const origin = { scheme: 'https', host: 'brindalo.example' };
  expect(config.android.intentFilters).toMatchObject([
    {
      autoVerify: true,
      data: [
        { ...origin, pathPrefix: '/e/' },
        { ...origin, pathPrefix: '/p/' },
      ],
    },
  ]);
});

test.each(['en', 'es'])(
  'the camera permission has a text in %s',
  (language) => {
    expect(config.locales[language].ios.NSCameraUsageDescription).toContain(
      'QR',
    );
  },
);

test('neither platform requests the microphone', () => {
  expect(getPluginOptions('expo-camera').microphonePermission).toBe(false);
  expect(config.android.blockedPermissions).toContain(
    'android.permission.RECORD_AUDIO',
  );
});
