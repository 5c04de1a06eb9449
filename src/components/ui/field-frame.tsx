import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useChangeAnnouncement } from '@/lib/use-announcement';
import { RADIUS, SPACE } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

interface FieldFrameProps {
  isFocused?: boolean;
  errorMessage?: string | null;
  children: ReactNode;
}

/** The border of a field, and its error message below it. */
export function FieldFrame({
  isFocused = false,
  errorMessage = null,
  children
}: FieldFrameProps): ReactNode {
  const styles = useStyles();
  const hasError = errorMessage !== null;
  useChangeAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          hasError && styles.invalid
        ]}
      >
        {children}
      </View>
      {hasError && (
        <View style={styles.error}>
          <Icon icon={CircleAlert} color="danger" size={16} />
          <Text
            role="alert"
            variant="caption"
            color="danger"
            style={styles.errorText}
          >
            {errorMessage}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: { gap: SPACE.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    borderWidth: 1
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  errorText: { flex: 1 }
}));
