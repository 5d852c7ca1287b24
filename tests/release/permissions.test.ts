import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { runExpo } from '../../dev/browser/run-expo';
import lockfile from '../../package-lock.json';

const config = JSON.parse(await runExpo('app', ['config', '--type', 'introspect', '--json']));
const { android, ios } = config._internal.modResults;

/** Android's build merges each library's manifest into the app's. */
function permissionsOfLibraries() {
  return Object.keys(lockfile.packages)
    .map((path) => new URL(`../../${path}/android/src/main/AndroidManifest.xml`, import.meta.url))
    .filter(existsSync)
    .map((manifest) => readFileSync(manifest, 'utf8'))
    .flatMap((xml) => [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map(([, name]) => name);
}

function androidPermissions() {
  const asked = new Set(permissionsOfLibraries());
  for (const { $: entry } of android.manifest.manifest['uses-permission']) {
    if (entry['tools:node'] === 'remove') asked.delete(entry['android:name']);
    else asked.add(entry['android:name']);
  }
  return [...asked].sort();
}

describe('the app asks only for the permissions that it uses', () => {
  it('on Android', () => {
    expect(androidPermissions()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      // For notifications before Android 8.
      'android.permission.VIBRATE',
      // Before Android 10, expo-image-picker opens no camera without it.
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('on iOS', () => {
    const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(asked.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });
});
