import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWords } from '../Helpers/useWords';

import { closeOpenMenu } from '../Helpers/useMenuBack';

import { layout, palette, radius, size, space } from '../Theme';

import { Button, type ButtonProps } from './Button';
import { DIALOG_GROUND, Dimming } from './Dimming';
import { Direction } from './Direction';
import { MenuLayer } from './Menu/MenuAnchor';
import { Txt } from './Txt';

export interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  /** Without it, the only button is Close. */
  confirm?: Omit<ButtonProps, 'style'>;
  cancelLabel?: string;
  onCancel: () => void;
  wide?: boolean;
}

/** Shown for as long as it is mounted. A tap outside does not close it, so typed text is not lost by a slip. */
export function Dialog({ title, message, children, confirm, cancelLabel, onCancel, wide }: DialogProps): ReactElement {
  const { t } = useWords();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Dimming>
      <Modal
        isVisible
        aria-label={title}
        hasBackdrop={false}
        animationIn="fadeIn"
        animationInTiming={100}
        onBackButtonPress={() => closeOpenMenu() || onCancel()}
        style={styles.modal}
      >
        {/* On Android a modal is a window of its own, which the app's gesture root does not reach. */}
        <GestureHandlerRootView style={layout.fill}>
          <MenuLayer>
            <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
              <Direction
                style={[styles.card, wide && styles.wide, { marginTop: top + space.m, marginBottom: bottom + space.m }]}
              >
                <Txt role="heading" kind="heading" style={styles.title}>
                  {title}
                </Txt>
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                  {!!message && <Txt>{message}</Txt>}
                  {children}
                </ScrollView>
                <View style={styles.buttons}>
                  <Button
                    kind="secondary"
                    label={cancelLabel ?? t(confirm ? 'common.cancel' : 'common.close')}
                    onPress={onCancel}
                    style={styles.button}
                  />
                  {confirm && <Button {...confirm} style={styles.button} />}
                </View>
              </Direction>
            </KeyboardAvoidingView>
          </MenuLayer>
        </GestureHandlerRootView>
      </Modal>
    </Dimming>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  scrim: { ...layout.centred, flex: 1, paddingHorizontal: space.m, backgroundColor: DIALOG_GROUND },
  card: {
    ...layout.raised,
    flexShrink: 1,
    width: '100%',
    maxWidth: size.dialog,
    borderRadius: radius.control,
    backgroundColor: palette.page,
  },
  wide: { maxWidth: size.measure },
  title: { padding: space.m, paddingBottom: space.s },
  content: { gap: space.m, paddingHorizontal: space.m, paddingVertical: space.xs },
  buttons: { ...layout.wrappingRow, padding: space.m },
  button: { flexGrow: 1, minWidth: 120 },
});
