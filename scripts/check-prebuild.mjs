// Generates the native projects in a temporary directory and checks their permissions and names.
// It compiles nothing, so it needs no platform SDK.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const APP_NAMES = { en: 'Stickside', ko: '스틱사이드' };
const PHOTO_PROMPT_WORDS = { en: 'photo library', ko: '사진 보관함' };

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'stickside-prebuild-'));
const readOutput = (file) => readFileSync(path.join(projectDirectory, file), 'utf8');

function generateProjects() {
  for (const name of ['app.json', 'package.json', 'assets'])
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execSync('expo prebuild --no-install', { cwd: projectDirectory });
}

function checkAndroid() {
  const manifest = readOutput('android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /android:allowBackup="false"/);
  // Library manifests are merged later, so each permission must be removed explicitly.
  for (const permission of [
    'EXTERNAL_STORAGE',
    'MEDIA_IMAGES',
    'MEDIA_VIDEO',
    'MEDIA_AUDIO',
    'MEDIA_VISUAL_USER_SELECTED',
  ]) {
    assert.match(manifest, new RegExp(`READ_${permission}"[^>]*tools:node="remove"`));
  }
  for (const [language, appName] of Object.entries(APP_NAMES)) {
    assert.match(
      readOutput(`android/app/src/main/res/values-b+${language}/strings.xml`),
      new RegExp(`"app_name">"?${appName}`),
    );
  }
}

function checkIos() {
  const infoPlist = readOutput('ios/Stickside/Info.plist');
  assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g), [
    'NSPhotoLibraryAddUsageDescription',
  ]);
  for (const [language, appName] of Object.entries(APP_NAMES)) {
    const strings = readOutput(`ios/Stickside/Supporting/${language}.lproj/InfoPlist.strings`);
    assert.match(strings, new RegExp(`CFBundleDisplayName"? = "${appName}"`));
    assert.match(
      strings,
      new RegExp(`NSPhotoLibraryAddUsageDescription"? = ".*${PHOTO_PROMPT_WORDS[language]}`),
    );
  }
}

try {
  generateProjects();
  checkAndroid();
  checkIos();
  console.log('Native projects: no photo read access, no Android backup, both languages present');
} finally {
  rmSync(projectDirectory, { recursive: true });
}
