import { useRecyclingState } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import { useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '@/components/ui/icon';
import { MAX_CONTENT_WIDTH, SPACE } from '@/theme/metrics';
import { FADE_DURATION_MS, SETTLE_SPRING } from '@/theme/motion';
import { createStylesHook } from '@/theme/theme';

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 112;
/** A flick counts as if the finger had kept moving for this long. */
const FLICK_PROJECTION_SECONDS = 0.06;

interface SwipeToDeleteProps {
  entryId: string;
  onDelete: (entryId: string) => void;
  children: (isSwiping: boolean) => ReactNode;
}

export function SwipeToDelete({
  entryId,
  onDelete,
  children
}: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useRecyclingState(false, [entryId]);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }]
  }));

  // Also runs when FlashList reuses this component for another entry.
  useLayoutEffect(() => {
    if (!isSwiping) {
      offset.set(0);
    }
  }, [entryId, isSwiping, offset]);

  function finishDeletion(): void {
    onDelete(entryId);
    // A hidden screen keeps this row mounted, and Undo can restore its entry.
    setIsSwiping(false);
  }

  const gesture = Gesture.Pan()
    .withTestId(`swipe-${entryId}`)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX, velocityX }, isReleased) => {
      const projectedOffset =
        translationX + velocityX * FLICK_PROJECTION_SECONDS;

      if (isReleased && projectedOffset <= -DELETE_DISTANCE) {
        offset.set(
          withTiming(-MAX_CONTENT_WIDTH, { duration: FADE_DURATION_MS }, () =>
            scheduleOnRN(finishDeletion)
          )
        );
      } else {
        offset.set(
          withSpring(0, SETTLE_SPRING, isFinished => {
            if (isFinished) {
              scheduleOnRN(setIsSwiping, false);
            }
          })
        );
      }
    });

  return (
    <View>
      {isSwiping && (
        <View style={styles.underlay}>
          <Icon icon={Trash} color="danger" size={24} />
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.row, slideStyle]}>
          {children(isSwiping)}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  underlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACE.xl,
    backgroundColor: colors.dangerTint
  },
  row: { backgroundColor: colors.surface }
}));
