import {
  Content,
  Description,
  Overlay,
  Portal,
  Root,
  Title
} from '@rn-primitives/alert-dialog';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, type ButtonVariant } from '@/components/ui/button';
import { useModalRegistration } from '@/components/ui/modal-layer';
import { Text } from '@/components/ui/text';
import { FLOATING_SHADOW, RADIUS, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

interface DialogProps {
  title: string;
  message: string;
  /** The confirming button. Pressing it calls `onClose`, then `onPress`. */
  action?: { label: string; variant: ButtonVariant; onPress: () => void };
  closeLabel: string;
  onClose: () => void;
}

/** A modal alert that is open for as long as it is rendered. */
export function Dialog({
  title,
  message,
  action,
  closeLabel,
  onClose
}: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingVertical = Math.max(insets.top, insets.bottom, SPACE.lg);
  useModalRegistration();

  function confirmAction(): void {
    onClose();
    action?.onPress();
  }

  return (
    <Root open onOpenChange={onClose} style={styles.root}>
      <Portal>
        <Overlay style={{ ...styles.overlay, paddingVertical }}>
          <Content accessibilityViewIsModal style={styles.dialog}>
            <ScrollView bounces={false} contentContainerStyle={styles.content}>
              <Title asChild>
                <Text variant="subheading">{title}</Text>
              </Title>
              <Description asChild>
                <Text color="mutedText">{message}</Text>
              </Description>
              <View style={styles.actions}>
                {action && (
                  <Button
                    label={action.label}
                    variant={action.variant}
                    onPress={confirmAction}
                  />
                )}
                <Button
                  label={closeLabel}
                  variant="secondary"
                  onPress={onClose}
                />
              </View>
            </ScrollView>
          </Content>
        </Overlay>
      </Portal>
    </Root>
  );
}

const useStyles = createStylesHook(colors => ({
  // The root is an empty view, which must not add a gap to its parent.
  root: { position: 'absolute' },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    backgroundColor: colors.scrim
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '100%',
    backgroundColor: colors.surface,
    borderRadius: RADIUS.sheet,
    boxShadow: FLOATING_SHADOW
  },
  content: { gap: SPACE.sm, padding: 20 },
  actions: { gap: SPACE.sm, marginTop: SPACE.md }
}));
