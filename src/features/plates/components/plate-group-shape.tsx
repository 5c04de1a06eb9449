import type { ReactNode } from 'react';
import { G, Rect, Text as SvgText } from 'react-native-svg';
import type { Unit } from '@/domain/units';
import {
  MIN_LABEL_WIDTH,
  type GroupLayout
} from '@/features/plates/barbell-layout';
import { Cylinder } from '@/features/plates/components/cylinder';
import { getPlateAppearance } from '@/features/plates/plate-appearance';
import { useLocale } from '@/i18n/locale';
import { FONT_FAMILY } from '@/theme/typography';

const UNITS_PER_MM = 0.32;
const MAX_FONT_SIZE = 13;
const FONT_TO_WIDTH_RATIO = 0.82;
const MIN_PLATE_WIDTH = 3;
// A digit's dimensions as fractions of the font size.
const DIGIT_WIDTH_RATIO = 0.7;
const DIGIT_HEIGHT_RATIO = 0.72;

interface PlateLabelProps {
  text: string;
  centerX: number;
  availableWidth: number;
  color: string;
  /** Covers the edges of the plates behind the label. */
  backgroundColor?: string;
}

/** Upright if it fits in `availableWidth`, and otherwise along the plate. */
function PlateLabel({
  text,
  centerX,
  availableWidth,
  color,
  backgroundColor
}: PlateLabelProps): ReactNode {
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    availableWidth * FONT_TO_WIDTH_RATIO
  );
  const textWidth = text.length * fontSize * DIGIT_WIDTH_RATIO;
  const lineHeight = fontSize / FONT_TO_WIDTH_RATIO;
  const isUpright = textWidth <= availableWidth;

  return (
    <G transform={`translate(${centerX} 0) rotate(${isUpright ? 0 : -90})`}>
      {backgroundColor !== undefined && (
        <Rect
          x={-textWidth / 2}
          y={-lineHeight / 2}
          width={textWidth}
          height={lineHeight}
          rx={3}
          fill={backgroundColor}
        />
      )}
      <SvgText
        y={(fontSize * DIGIT_HEIGHT_RATIO) / 2}
        fill={color}
        fontFamily={FONT_FAMILY.bold}
        fontSize={fontSize}
        textAnchor="middle"
      >
        {text}
      </SvgText>
    </G>
  );
}

interface PlateGroupShapeProps {
  group: GroupLayout;
  centerX: number;
  unit: Unit;
}

/** Equal plates side by side. If they are too thin for a label each, they share one. */
export function PlateGroupShape({
  group: { plate, count, width },
  centerX,
  unit
}: PlateGroupShapeProps): ReactNode {
  const { formatNumber } = useLocale();
  const appearance = getPlateAppearance(plate, unit);
  const height = appearance.diameterMm * UNITS_PER_MM;
  const drawnCount = Math.min(count, Math.floor(width / MIN_PLATE_WIDTH));
  const plateWidth = width / drawnCount;
  const plateCenters = Array.from(
    { length: drawnCount },
    (_, index) => centerX - width / 2 + (index + 0.5) * plateWidth
  );

  return (
    <>
      {plateCenters.map((plateCenter, index) => (
        <Cylinder
          key={index}
          testID="barbell-plate"
          centerX={plateCenter}
          width={plateWidth}
          height={height}
          colors={appearance}
        />
      ))}
      {plateWidth >= MIN_LABEL_WIDTH ? (
        plateCenters.map((plateCenter, index) => (
          <PlateLabel
            key={index}
            text={formatNumber(plate)}
            centerX={plateCenter}
            availableWidth={plateWidth}
            color={appearance.label}
          />
        ))
      ) : (
        <PlateLabel
          text={`${count}×${formatNumber(plate)}`}
          centerX={centerX}
          availableWidth={width}
          color={appearance.label}
          backgroundColor={appearance.fill}
        />
      )}
    </>
  );
}
