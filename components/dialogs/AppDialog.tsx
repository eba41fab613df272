import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Dialog } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useAppTheme } from '@/contexts/ThemeContext';

import { AppText } from '../AppText';

interface AppDialogProps extends PropsWithChildren {
  title: string;
  /** Buttons, shown in a row that wraps. */
  actions: ReactNode;
  onDismiss: () => void;
  /** Set for a form, so that a tap on the backdrop cannot discard its input. */
  hasInput?: boolean;
}

/** A Material dialog that scrolls and avoids the keyboard. Mount it to show it. */
export function AppDialog({
  title,
  actions,
  onDismiss,
  hasInput = false,
  children,
}: AppDialogProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const dialogStyle = {
    backgroundColor: colors.surface,
    marginTop: insets.top + GUTTER,
    marginBottom: insets.bottom + GUTTER,
  };
  // The native Modal replaces Paper's Portal, which updates its children one
  // render late and so interrupts IME composition in a controlled TextInput.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        {!hasInput && (
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={[styles.dialog, dialogStyle]}>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <AppText
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {title}
            </AppText>
            {children}
          </ScrollView>
          <Dialog.Actions style={styles.actions}>
            <View style={styles.buttons}>{actions}</View>
          </Dialog.Actions>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
  },
  dialog: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: 28,
    overflow: 'hidden',
  },
  content: {
    padding: 20,
    paddingBottom: 8,
    gap: 14,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  actions: {
    flexGrow: 0,
    paddingTop: 10,
    paddingBottom: GUTTER,
    paddingHorizontal: GUTTER,
  },
  buttons: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
  },
});
