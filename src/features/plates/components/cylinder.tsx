import { createContext, useId, type ReactNode } from 'react';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { STEEL, type PlateColors } from '@/features/plates/plate-appearance';
import { useRequiredContext } from '@/lib/use-required-context';

const MAX_CORNER_RADIUS = 5;

const ShadingIdContext = createContext<string | null>(null);

/** Defines the gradient that lights the cylinders in `children` from above. */
export function CylinderShading({
  children
}: {
  children: ReactNode;
}): ReactNode {
  const id = useId();

  return (
    <ShadingIdContext value={id}>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="white" stopOpacity={0.06} />
          <Stop offset="0.14" stopColor="white" stopOpacity={0.3} />
          <Stop offset="0.44" stopColor="white" stopOpacity={0} />
          <Stop offset="0.56" stopColor="black" stopOpacity={0} />
          <Stop offset="1" stopColor="black" stopOpacity={0.24} />
        </LinearGradient>
      </Defs>
      {children}
    </ShadingIdContext>
  );
}

interface CylinderProps {
  centerX: number;
  width: number;
  height: number;
  colors?: PlateColors;
  testID?: string;
}

/** A round part seen from the side, centered on the bar's axis at y = 0. */
export function Cylinder({
  centerX,
  width,
  height,
  colors = STEEL,
  testID
}: CylinderProps): ReactNode {
  const shadingId = useRequiredContext(ShadingIdContext, 'ShadingIdContext');
  const bounds = {
    x: centerX - width / 2,
    y: -height / 2,
    width,
    height,
    rx: Math.min(MAX_CORNER_RADIUS, width / 4, height / 5)
  };

  return (
    <>
      <Rect {...bounds} testID={testID} fill={colors.fill} />
      <Rect {...bounds} fill={`url(#${shadingId})`} stroke={colors.outline} />
    </>
  );
}
