import { readFileSync, readdirSync } from 'node:fs';

import { iosPermissions } from '../../App/Localization/en.json';
import { version } from '../../package.json';
import { CATALOGUE_PATH, iosCatalogue } from './iosTexts';

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const GRADLE = 'android/app/build.gradle';
const PLIST = 'ios/Kymo/Info.plist';
const XCODE = 'ios/Kymo.xcodeproj/project.pbxproj';

type Needed = [path: string, text: string];

function read(path: string): string {
  return readFileSync(path, 'utf8');
}

function capturesIn(path: string, pattern: RegExp): string[] {
  const captures = [...read(path).matchAll(pattern)].map(match => match[1]);
  if (captures.length === 0) throw new Error(`${path} no longer matches ${pattern}`);
  return captures;
}

function permissionsAsked(): Needed[] {
  const adapter = 'App/Platform/Permissions/Permissions.native.ts';
  const handlerOf = (name: string): string =>
    name.toLowerCase().replace(/(?:^|_)(.)/g, (_, letter: string) => letter.toUpperCase());
  return [
    ...capturesIn(adapter, /ANDROID\.([A-Z_]+)/g).map((name): Needed => [MANIFEST, `"android.permission.${name}"`]),
    ...capturesIn(adapter, /IOS\.([A-Z_]+)/g).map((name): Needed => ['ios/Podfile', `'${handlerOf(name)}'`]),
  ];
}

/** Holds the two native projects to what the code, the strings and the libraries assume of them. */
export function projectFaults(): string[] {
  const [fresco] = capturesIn('node_modules/react-native/gradle/libs.versions.toml', /^fresco = "(.+)"/gm);
  const fonts = readdirSync('App/Assets/Fonts').filter(file => file.endsWith('.ttf'));
  const needed: Needed[] = [
    ...permissionsAsked(),
    ...Object.entries(iosPermissions).map(([key, text]): Needed => [PLIST, `<key>${key}</key>\n\t<string>${text}<`]),
    ...fonts.flatMap((font): Needed[] => [
      [PLIST, font],
      [XCODE, `${font} in Resources`],
    ]),
    [GRADLE, `animated-gif:${fresco}`],
    [GRADLE, `versionName "${version}"`],
    [XCODE, `MARKETING_VERSION = ${version};`],
  ];
  // A permission that the manifest removes does not count as declared.
  const lacks = ([path, text]: Needed): boolean =>
    !read(path)
      .replace(/.*tools:node="remove".*/g, '')
      .includes(text);
  return [
    ...needed.filter(lacks).map(([path, text]) => `${path} lacks ${text}`),
    ...(read(CATALOGUE_PATH) === iosCatalogue() ? [] : [`${CATALOGUE_PATH} is out of date: run npm run ios:texts`]),
  ];
}
