import { APP_ID, APP_SCHEME } from '@halfsies/shared';
import { describe, expect, test } from 'vitest';
import { runExpo, SERVER_HOST } from './expo';

const config = JSON.parse(await runExpo('config', '--type', 'introspect', '--json'));
const { android, ios } = config._internal.modResults;

describe('the Android manifest', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const permissions = manifest['uses-permission'].map(({ $: attributes }) => ({
    name: attributes['android:name'].replace('android.permission.', ''),
    maxSdkVersion: attributes['android:maxSdkVersion'],
    isRemoved: attributes['tools:node'] === 'remove',
  }));

  test('asks only for the network, vibration, and storage up to Android 10', () => {
    expect(permissions.filter(({ isRemoved }) => !isRemoved)).toMatchObject([
      { name: 'INTERNET' },
      { name: 'VIBRATE' },
      { name: 'WRITE_EXTERNAL_STORAGE', maxSdkVersion: '29' },
    ]);
  });

  test('removes the permissions to read media that libraries declare', () => {
    const removedNames = permissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);

    expect(removedNames).toEqual(expect.arrayContaining(['READ_EXTERNAL_STORAGE', 'READ_MEDIA_VISUAL_USER_SELECTED']));
  });

  test('opens only the app’s scheme and verified invite links', () => {
    const linkFilters = application.activity[0]['intent-filter'].filter((filter) => filter.data);

    expect(linkFilters).toMatchObject([
      { data: [{ $: { 'android:scheme': APP_SCHEME } }] },
      {
        $: { 'android:autoVerify': 'true' },
        data: [{ $: { 'android:scheme': 'https', 'android:host': SERVER_HOST, 'android:pathPrefix': '/room/' } }],
      },
    ]);
  });

  test('does not mirror the layout in a right-to-left language', () => {
    expect(application.$['android:supportsRtl']).toBe('false');
  });

  test('requires Android 9, which draws box shadows', () => {
    expect(android.gradleProperties).toContainEqual({ type: 'property', key: 'android.minSdkVersion', value: '28' });
  });
});

describe('the iOS project', () => {
  test('has permission texts only for photos and for the development build’s local network', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('is associated with the server’s host', () => {
    expect(ios.entitlements).toEqual({ 'com.apple.developer.associated-domains': [`applinks:${SERVER_HOST}`] });
  });

  test.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])('%s has all four', (key) => {
    expect(ios.infoPlist[key]).toHaveLength(4);
  });
});

test('both apps have the id that the server’s handoff page and app-link files name', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([APP_ID, APP_ID]);
});

test('the router generates no sitemap', () => {
  expect(config.extra.router.sitemap).toBe(false);
});
