import hebrew from '@expo-google-fonts/noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf?url';
import hebrewBold from '@expo-google-fonts/noto-sans-hebrew/700Bold/NotoSansHebrew_700Bold.ttf?url';
import japanese from '@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf?url';
import korean from '@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf?url';
import maths from '@expo-google-fonts/noto-sans-math/400Regular/NotoSansMath_400Regular.ttf?url';
import simplified from '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf?url';
import traditional from '@expo-google-fonts/noto-sans-tc/400Regular/NotoSansTC_400Regular.ttf?url';
import thai from '@expo-google-fonts/noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf?url';
import thaiBold from '@expo-google-fonts/noto-sans-thai/700Bold/NotoSansThai_700Bold.ttf?url';

import arabicBold from '../../Assets/WebFonts/NotoNaskhArabic-Bold.ttf?url';
import arabic from '../../Assets/WebFonts/NotoNaskhArabic-Regular.ttf?url';
import latinBold from '../../Assets/Fonts/NotoSans-Bold.ttf?url';
import latin from '../../Assets/Fonts/NotoSans-Regular.ttf?url';
import type { FontFace, FontsPort } from './FontsPort';
import { chooseFaces, type Script } from './Scripts';

const FACES: Record<Script, FontFace> = {
  latin: { family: 'Noto Sans', regular: latin, bold: latinBold },
  arabic: { family: 'Noto Naskh Arabic', regular: arabic, bold: arabicBold },
  hebrew: { family: 'Noto Sans Hebrew', regular: hebrew, bold: hebrewBold },
  thai: { family: 'Noto Sans Thai', regular: thai, bold: thaiBold },
  maths: { family: 'Noto Sans Math', regular: maths, bold: maths },
  japanese: { family: 'Noto Sans JP', regular: japanese, bold: japanese },
  korean: { family: 'Noto Sans KR', regular: korean, bold: korean },
  traditional: { family: 'Noto Sans TC', regular: traditional, bold: traditional },
  simplified: { family: 'Noto Sans SC', regular: simplified, bold: simplified },
};

/** Skia cannot reach a browser's fonts, so each script has a file, fetched when a text first needs it. */
export const fonts: FontsPort = {
  systemFallback: false,
  facesFor: (text, language) => chooseFaces(FACES, text, language),
};
