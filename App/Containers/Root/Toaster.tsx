import { useEffect, useRef, useState, type ReactElement } from 'react';
import DropdownAlert, { type DropdownAlertData } from 'react-native-dropdownalert';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../Helpers/useAnnouncement';
import { usePhrase } from '../../Helpers/usePhrase';
import { useAppSelector } from '../../Stores/Hooks';

import { layout, palette, size } from '../../Theme';
import { styles } from './ShellStyle';

import type { Toast } from '../../Stores/Ui/Slice';

import { Icon } from '../../Components/Icon';
import { Txt } from '../../Components/Txt';

const TONES = {
  success: { icon: 'check-circle-outline', ground: palette.deepAccent, shownMs: 2500 },
  info: { icon: 'information-outline', ground: palette.ink, shownMs: 5000 },
  error: { icon: 'alert-circle-outline', ground: palette.danger, shownMs: 8000 },
} as const;

// Taps pass through, so that a toast never blocks the header under it.
const UNTOUCHABLE = { pointerEvents: 'none' } as const;

export function Toaster(): ReactElement {
  const phrase = usePhrase();
  const toast = useAppSelector(state => state.ui.toast);
  const [over, setOver] = useState<Toast | null>(null);
  const controls = useRef<{ drop?: (data: DropdownAlertData) => Promise<unknown>; lift?: () => void }>({});
  const text = toast && toast !== over ? phrase(toast.phrase) : null;
  useAnnouncement(text);

  useEffect(() => {
    if (!toast) return;
    // The library would leave its own timer running after it is unmounted.
    void controls.current.drop?.({ interval: 0 }).then(() => setOver(toast));
    const timer = setTimeout(() => controls.current.lift?.(), TONES[toast.tone].shownMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const count = useAppSelector(state => state.ui.toastCount);
  if (!toast || text === null) return <></>;
  const { icon, ground } = TONES[toast.tone];
  return (
    // A new toast replaces the one on show, where the library would queue it.
    <DropdownAlert
      key={count}
      alert={drop => (controls.current.drop = drop)}
      dismiss={lift => (controls.current.lift = lift)}
      updateStatusBar={false}
      panResponderEnabled={false}
      animatedViewStyle={UNTOUCHABLE}
    >
      <SafeAreaView edges={['top', 'left', 'right']} style={[styles.toast, { backgroundColor: ground }]}>
        <Icon name={icon} size={size.inlineIcon} colour={palette.page} />
        <Txt role="alert" tone="inverse" style={layout.shrink}>
          {text}
        </Txt>
      </SafeAreaView>
    </DropdownAlert>
  );
}
