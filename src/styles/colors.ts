export const LIGHT_COLORS = {
  page: '#F8F9FA',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF1F3',
  /** The selected segment of a switch. */
  surfaceRaised: '#FFFFFF',
  divider: '#E1E5E9',
  inputBorder: '#8A939E',
  onSurface: '#111827',
  onSurfaceMuted: '#5B6470',
  brand: '#40E0D0',
  onBrand: '#06302E',
  /** Rising legs, links and selection. */
  ascent: '#007575',
  ascentTint: '#E0F8F5',
  /** Descent, and nothing else. */
  descent: '#B4480B',
  descentTint: '#FDF0E4',
  chartBar: '#1FA69B',
  descentBar: '#D9803F',
  /** Beneath falling legs, as `brand` is beneath rising ones. */
  descentFill: '#FF9F43',
  danger: '#C8102E',
  onDanger: '#FFFFFF',
  hoursCard: '#06302E',
  onHoursCard: '#B5DAD6',
  /** Toasts and the high-point label. */
  inverseSurface: '#111827',
  onInverseSurface: '#F9FAFB',
  inverseLink: '#40E0D0',
  illustrationSun: '#FFB366',
  backdrop: 'rgba(0, 0, 0, 0.55)',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorToken, string>;

export const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  page: '#101214',
  surface: '#1A1F23',
  surfaceMuted: '#242B31',
  surfaceRaised: '#3A444D',
  divider: '#2B3137',
  inputBorder: '#6B7580',
  onSurface: '#F9FAFB',
  onSurfaceMuted: '#A7B0BA',
  ascent: '#40E0D0',
  ascentTint: '#12332F',
  descent: '#FFB366',
  descentTint: '#35281A',
  chartBar: '#2A8F87',
  descentBar: '#A8753F',
  danger: '#FF7A8A',
  onDanger: '#101214',
  inverseSurface: '#F9FAFB',
  onInverseSurface: '#111827',
  inverseLink: '#007575',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};
