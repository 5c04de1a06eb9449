import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';

const INTERNET = 'android.permission.INTERNET';
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'chalkset-prebuild-'));

function runPrebuild() {
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: projectDirectory,
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1'
      },
      stdio: 'pipe'
    }
  );
}

function readPermissionTags(manifestPath) {
  const manifest = existsSync(manifestPath)
    ? readFileSync(manifestPath, 'utf8')
    : '';

  return (manifest.match(/<uses-permission[^>]*>/g) ?? []).map(tag => ({
    name: tag.match(/android:name="(.+?)"/)[1],
    isRemoval: tag.includes('tools:node="remove"')
  }));
}

function getAppManifestPath(sourceSet) {
  return path.join(
    projectDirectory,
    'android/app/src',
    sourceSet,
    'AndroidManifest.xml'
  );
}

/** Applies Gradle's merge rule: all manifests' permissions, minus those marked for removal. */
function getMergedPermissions(buildType) {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  const libraryManifestPaths = Object.keys(packages).map(directory =>
    path.join(directory, 'android/src/main/AndroidManifest.xml')
  );
  const tags = [
    getAppManifestPath(buildType),
    getAppManifestPath('main'),
    ...libraryManifestPaths
  ].flatMap(readPermissionTags);
  const removedNames = tags.filter(tag => tag.isRemoval).map(tag => tag.name);

  return [...new Set(tags.map(tag => tag.name))].filter(
    name => !removedNames.includes(name)
  );
}

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }

  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction'
  );
  runPrebuild();
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test('an Android release build declares no permission', () => {
  expect(getMergedPermissions('release')).toEqual([]);
});

test('an Android debug build can reach Metro', () => {
  expect(getMergedPermissions('debug')).toContain(INTERNET);
});

test('Android cloud backup is off', () => {
  expect(readFileSync(getAppManifestPath('main'), 'utf8')).toContain(
    'android:allowBackup="false"'
  );
});

test.each([
  ['values', LIGHT_COLORS],
  ['values-night', DARK_COLORS]
])('the Android accent in %s is that of the theme', (directoryName, colors) => {
  const resources = readFileSync(
    path.join(
      projectDirectory,
      'android/app/src/main/res',
      directoryName,
      'colors.xml'
    ),
    'utf8'
  );

  expect(resources).toContain(`"colorAccent">${colors.accentText}<`);
});

test('the iOS app has no usage description', () => {
  const propertyList = readFileSync(
    path.join(projectDirectory, 'ios/Chalkset/Info.plist'),
    'utf8'
  );

  expect(propertyList).not.toContain('UsageDescription');
});
