export const LIGHT_COLORS = {
  background: '#f6f3ef',
  surface: '#ffffff',
  mutedSurface: '#eeeae5',
  /** The selected segment, on `mutedSurface`. */
  raisedSurface: '#ffffff',
  border: '#c9c2bb',
  divider: '#e4dfd9',
  text: '#1a1512',
  mutedText: '#6b6460',
  accent: '#d23c00',
  onAccent: '#ffffff',
  accentText: '#b5300f',
  accentTint: '#fdeae0',
  success: '#016e2e',
  successTint: '#e2f1e7',
  warning: '#8b5304',
  warningTint: '#f9eedb',
  danger: '#ba022e',
  dangerTint: '#fbe7eb',
  scrim: 'rgba(15, 12, 10, 0.55)'
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  background: '#1a1917',
  surface: '#252422',
  mutedSurface: '#33312e',
  raisedSurface: '#54504b',
  border: '#3d3b38',
  divider: '#353330',
  text: '#f0ece8',
  mutedText: '#a19c96',
  accent: '#d23c00',
  onAccent: '#ffffff',
  accentText: '#ff7a33',
  accentTint: '#40271b',
  success: '#34c76a',
  successTint: '#1f3627',
  warning: '#f5a623',
  warningTint: '#3d311d',
  danger: '#ff7085',
  dangerTint: '#3d2528',
  scrim: 'rgba(0, 0, 0, 0.65)'
};

/** The colors of text and icons. */
export type ForegroundColor =
  | 'text'
  | 'mutedText'
  | 'accentText'
  | 'onAccent'
  | 'success'
  | 'warning'
  | 'danger';
