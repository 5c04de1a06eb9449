import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Line, Svg } from 'react-native-svg';
import {
  countPlates,
  hasCollars,
  type PlateStack
} from '@/domain/plates/plate-stack';
import {
  COLLAR_WIDTH,
  HALF_BAR_LENGTH,
  layOutBarbell,
  SHOULDER_WIDTH
} from '@/features/plates/barbell-layout';
import {
  Cylinder,
  CylinderShading
} from '@/features/plates/components/cylinder';
import { PlateGroupShape } from '@/features/plates/components/plate-group-shape';
import { COLLAR_COLORS, STEEL } from '@/features/plates/plate-appearance';
import { useLocale } from '@/i18n/locale';
import { useEquipment } from '@/store/store-hooks';

const WIDTH = 2 * HALF_BAR_LENGTH + 2;
const HEIGHT = 148;
const SHAFT_HEIGHT = 9;
const SLEEVE_HEIGHT = 16;
const SHOULDER_HEIGHT = 28;
const COLLAR_HEIGHT = 32;
const SIDE_DIRECTIONS = [-1, 1];

/** The bar with `stack` on both sides, in the current unit's plates. */
export function BarbellDiagram({ stack }: { stack: PlateStack }): ReactNode {
  const { plates } = useLocale().messages;
  const equipment = useEquipment();
  const hasCollar = hasCollars(stack, equipment);
  const { sleeveOffset, collarOffset, groups } = layOutBarbell(
    stack,
    equipment.unit,
    hasCollar
  );
  const shaftEnd = sleeveOffset - SHOULDER_WIDTH;

  return (
    <View
      accessible
      role="img"
      aria-label={
        stack.length === 0
          ? plates.emptyBarbell
          : plates.loadedBarbell(countPlates(stack))
      }
      style={styles.diagram}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}
      >
        <CylinderShading>
          <Cylinder
            centerX={0}
            width={2 * sleeveOffset}
            height={SHAFT_HEIGHT}
          />
          {SIDE_DIRECTIONS.map(direction => (
            <G key={direction}>
              {/* The knurling. */}
              <Line
                x1={direction * shaftEnd * 0.25}
                x2={direction * shaftEnd * 0.88}
                stroke={STEEL.outline}
                strokeDasharray="0.8 1.7"
                strokeOpacity={0.7}
                strokeWidth={SHAFT_HEIGHT}
              />
              <Cylinder
                centerX={(direction * (shaftEnd + HALF_BAR_LENGTH)) / 2}
                width={HALF_BAR_LENGTH - shaftEnd}
                height={SLEEVE_HEIGHT}
              />
              <Cylinder
                centerX={direction * (shaftEnd + SHOULDER_WIDTH / 2)}
                width={SHOULDER_WIDTH}
                height={SHOULDER_HEIGHT}
              />
              {groups.map(group => (
                <PlateGroupShape
                  key={group.plate}
                  group={group}
                  centerX={direction * group.centerOffset}
                  unit={equipment.unit}
                />
              ))}
              {hasCollar && (
                <Cylinder
                  testID="barbell-collar"
                  centerX={direction * (collarOffset + COLLAR_WIDTH / 2)}
                  width={COLLAR_WIDTH}
                  height={COLLAR_HEIGHT}
                  colors={COLLAR_COLORS}
                />
              )}
            </G>
          ))}
        </CylinderShading>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: {
    width: '100%',
    maxWidth: 460,
    aspectRatio: WIDTH / HEIGHT,
    alignSelf: 'center'
  }
});
