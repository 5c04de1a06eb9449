import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring
} from 'react-native-reanimated';
import { PressableRow } from '@/components/ui/pressable-row';
import { Text } from '@/components/ui/text';
import { useDevice } from '@/lib/device';
import { RADIUS } from '@/theme/metrics';
import { PRESS_SPRING } from '@/theme/motion';
import { createStylesHook } from '@/theme/theme';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps {
  label: string;
  description: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A `ListCard` row that is one switch: the whole row takes the press and the focus. */
export function SwitchRow({
  label,
  description,
  value,
  onChange
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const { playHaptic } = useDevice();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withSpring(value ? THUMB_TRAVEL : 0, PRESS_SPRING) }
    ]
  }));

  function toggleValue(): void {
    playHaptic('select');
    onChange(!value);
  }

  return (
    <PressableRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      hasChevron={false}
      onPress={toggleValue}
    >
      <View style={styles.labels}>
        <Text variant="strong">{label}</Text>
        <Text variant="caption" color="mutedText">
          {description}
        </Text>
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </PressableRow>
  );
}

const useStyles = createStylesHook(colors => ({
  labels: { flex: 1, gap: 2 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    backgroundColor: colors.border,
    borderRadius: RADIUS.pill
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    backgroundColor: colors.onAccent,
    borderRadius: RADIUS.pill
  }
}));
