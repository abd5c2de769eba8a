// The menu library measures a menu out of sight before it shows it, which takes a browser three frames.
import { useRef, type ReactElement } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MenuAnchorProps } from './Anchoring';
import { MenuSheet } from './MenuSheet';

export { Fragment as MenuLayer } from 'react';

type OpenMenuProps = Omit<MenuAnchorProps, 'opened' | 'trigger'> & { trigger: View };

/** A modal takes the keyboard's focus, gives it back, and closes on Escape. */
function OpenMenu({ label, trigger, ...sheet }: OpenMenuProps): ReactElement {
  const area = useWindowDimensions();
  return (
    <Modal transparent aria-label={label} onRequestClose={sheet.onDismiss}>
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={sheet.onDismiss}
      />
      <MenuSheet {...sheet} area={area} trigger={trigger.getBoundingClientRect()} />
    </Modal>
  );
}

export function MenuAnchor({ opened, trigger, ...menu }: MenuAnchorProps): ReactElement {
  const frame = useRef<View>(null);
  return (
    <View ref={frame}>
      {trigger}
      {opened && frame.current && <OpenMenu {...menu} trigger={frame.current} />}
    </View>
  );
}
