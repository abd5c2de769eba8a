import type { Kymo } from '../App/Launch';
import { LANGUAGES, type Language } from '../App/Models/Language';
import { ON_DEMAND } from './onDemand';

// Long enough for Home to have drawn before the rest of the app is fetched.
const HEAD_START_MS = 1000;

async function keepLanguage({ services }: Kymo, language: Language): Promise<void> {
  if (language === 'en') return;
  const faces = services.ports.fonts.facesFor(LANGUAGES[language][0], language).filter(face => !face.reserve);
  const addresses = [`/${ON_DEMAND}/${language}.js`, ...faces.map(face => face.regular)];
  const cache = await caches.open(ON_DEMAND);
  for (const address of addresses.filter(each => each.includes(ON_DEMAND))) {
    if (!(await cache.match(address, { ignoreVary: true }))) await cache.add(address);
  }
}

async function install(kymo: Kymo): Promise<void> {
  await navigator.serviceWorker.register('/sw.js');
  await navigator.serviceWorker.ready;
  let kept: Language | null = null;
  const follow = (): void => {
    const language = kymo.store.getState().settings.shownLanguage;
    if (language && language !== kept) keepLanguage(kymo, language).catch(console.warn);
    kept = language;
  };
  follow();
  kymo.store.subscribe(follow);
}

/** Keeps the app, with the chosen language and its fonts, for use with no network. */
export function keepForOffline(kymo: Kymo): void {
  // A plain-HTTP address has no service worker. A failure here is tried again at the next visit.
  if ('serviceWorker' in navigator) setTimeout(() => install(kymo).catch(console.warn), HEAD_START_MS);
}
