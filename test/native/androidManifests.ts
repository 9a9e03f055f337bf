import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XML } from 'expo/config-plugins';
import { PROJECT_DIRECTORY } from './expoCli';

export const readXml = (filePath: string) => XML.parseXMLAsync(readFileSync(filePath, 'utf8'));

/** The manifests of the installed production packages. Those of Maven artifacts are not on disk. */
export function getLibraryManifestPaths(): string[] {
  const lockfile = JSON.parse(readFileSync(path.join(PROJECT_DIRECTORY, 'package-lock.json')));
  return Object.entries(lockfile.packages)
    .filter(([directory, { dev }]) => directory.startsWith('node_modules/') && !dev)
    .flatMap(([directory]) => [`${directory}/android`, `${directory}/ReactAndroid`])
    .map((directory) => path.join(PROJECT_DIRECTORY, directory, 'src/main'))
    .flatMap((directory) => {
      // A library that has both files uses the first with current versions of Gradle.
      const fileNames = ['AndroidManifestNew.xml', 'AndroidManifest.xml'];
      return fileNames.map((name) => path.join(directory, name)).find(existsSync) ?? [];
    });
}

/**
 * Approximates the manifest merger: the first of `manifestPaths` to name a permission defines or
 * removes it. Returns the attributes of each permission by its name without `android.permission.`.
 */
export async function mergePermissions(manifestPaths: string[]) {
  const permissions = {};
  for (const { manifest } of await Promise.all(manifestPaths.map(readXml))) {
    for (const tag of ['uses-permission', 'uses-permission-sdk-23']) {
      for (const { $: attributes } of manifest[tag] ?? []) {
        permissions[attributes['android:name'].replace('android.permission.', '')] ??= attributes;
      }
    }
  }
  return Object.fromEntries(
    Object.entries(permissions).filter(([, attributes]) => attributes['tools:node'] !== 'remove'),
  );
}
