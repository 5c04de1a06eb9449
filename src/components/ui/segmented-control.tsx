import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useDevice } from '@/lib/device';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/theme/metrics';
import { PRESSED_OPACITY } from '@/theme/motion';
import { createStylesHook } from '@/theme/theme';

interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly SegmentOption<Value>[];
  /** Null selects no option. */
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { playHaptic } = useDevice();

  function selectValue(nextValue: Value): void {
    if (nextValue !== value) {
      playHaptic('select');
      onChange(nextValue);
    }
  }

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={styles.track}
    >
      {options.map(option => {
        const isSelected = option.value === value;

        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={({ pressed }) => [styles.segment, pressed && styles.pressed]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="strong"
                color={isSelected ? 'text' : 'mutedText'}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  // Segments wrap onto further lines when large text does not fit.
  track: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACE.xs,
    backgroundColor: colors.mutedSurface,
    borderRadius: RADIUS.card
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 56,
    paddingVertical: SPACE.xs
  },
  pressed: { opacity: PRESSED_OPACITY },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderColor: 'transparent',
    borderRadius: RADIUS.inner,
    borderWidth: 1
  },
  selectedThumb: {
    backgroundColor: colors.raisedSurface,
    borderColor: colors.border
  },
  label: { textAlign: 'center' }
}));
