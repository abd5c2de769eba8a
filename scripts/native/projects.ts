import { existsSync, readFileSync, readdirSync } from 'node:fs';

import { iosPermissions } from '../../App/Localization/en.json';
import { LANGUAGE_CODES } from '../../App/Models/Language';
import { version } from '../../package.json';

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const GRADLE = 'android/app/build.gradle';
const PLIST = 'ios/Kymo/Info.plist';
const XCODE = 'ios/Kymo.xcodeproj/project.pbxproj';
const ADAPTER = 'App/Platform/Permissions/Permissions.native.ts';

// Android grants these at installation. Coarse location comes with fine.
const NEVER_ASKED = /^(INTERNET|BLUETOOTH(_ADMIN)?|FOREGROUND_SERVICE.*|WAKE_LOCK|ACCESS_COARSE_LOCATION)$/;

type Needed = [path: string, text: string];

/** Leaves out the permissions that the manifest removes, since they do not count as declared. */
function read(path: string): string {
  return readFileSync(path, 'utf8').replace(/^.*tools:node="remove".*/gm, '');
}

function capturesIn(path: string, pattern: RegExp): string[] {
  const captures = [...read(path).matchAll(pattern)].map(match => match[1]);
  if (captures.length === 0) throw new Error(`${path} no longer matches ${pattern}`);
  return captures;
}

function needsOfHandler(handler: string): Needed[] {
  const source = `node_modules/react-native-permissions/ios/${handler}/RNPermissionHandler${handler}.mm`;
  const purposes = capturesIn(source, /@"(NS\w+UsageDescription)"/g);
  return [['ios/Podfile', `'${handler}'`], ...purposes.map((key): Needed => [PLIST, `<key>${key}</key>`])];
}

function permissionsAsked(): Needed[] {
  const handlerOf = (name: string): string =>
    name.toLowerCase().replace(/(?:^|_)(.)/g, (_, letter: string) => letter.toUpperCase());
  return [
    ...capturesIn(ADAPTER, /ANDROID\.([A-Z_]+)/g).map((name): Needed => [MANIFEST, `"android.permission.${name}"`]),
    ...capturesIn(ADAPTER, /IOS\.([A-Z_]+)/g)
      .map(handlerOf)
      .flatMap(needsOfHandler),
  ];
}

function unaskedPermissions(): string[] {
  return capturesIn(MANIFEST, /"android\.permission\.(\w+)"/g)
    .filter(name => !NEVER_ASKED.test(name) && !read(ADAPTER).includes(`ANDROID.${name}`))
    .map(name => `${MANIFEST} declares ${name}, which the app never asks for`);
}

function absentXcodeFiles(): string[] {
  return capturesIn(XCODE, /path = "?((?:Kymo|\.\.)\/[^";]+)/g)
    .filter(path => !existsSync(`ios/${path}`))
    .map(path => `${XCODE} names ${path}, which does not exist`);
}

/** Holds the two native projects to what the code, the strings and the libraries assume of them. */
export function projectFaults(): string[] {
  const [fresco] = capturesIn('node_modules/react-native/gradle/libs.versions.toml', /^fresco = "(.+)"/gm);
  const fonts = readdirSync('App/Assets/Fonts').filter(file => file.endsWith('.ttf'));
  const iosSources = readdirSync('ios/Kymo').filter(file => /\.(swift|mm)$/.test(file));
  const needed: Needed[] = [
    ...permissionsAsked(),
    ...Object.entries(iosPermissions).map(([key, text]): Needed => [PLIST, `<key>${key}</key>\n\t<string>${text}<`]),
    ...fonts.flatMap((font): Needed[] => [
      [PLIST, font],
      [XCODE, `${font} in Resources`],
    ]),
    ...iosSources.map((file): Needed => [XCODE, `${file} in Sources */,`]),
    ...LANGUAGE_CODES.map((code): Needed => [XCODE, code.includes('-') ? `\t"${code}",` : `\t${code},`]),
    [GRADLE, `animated-gif:${fresco}`],
    [GRADLE, `versionName "${version}"`],
    [XCODE, `MARKETING_VERSION = ${version};`],
  ];
  return [
    ...needed.filter(([path, text]) => !read(path).includes(text)).map(([path, text]) => `${path} lacks ${text}`),
    ...unaskedPermissions(),
    ...absentXcodeFiles(),
  ];
}
