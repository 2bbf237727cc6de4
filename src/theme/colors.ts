export const LIGHT_COLORS = {
  background: '#F3F3F7',
  surface: '#FFFFFF',
  surfaceMuted: '#ECECF3',
  surfaceRaised: '#FFFFFF',
  divider: '#ECECF3',
  track: '#E6E6EF',
  inactiveControl: '#9190A8',
  scrim: 'rgba(11, 11, 40, 0.5)',
  text: '#17163A',
  textSecondary: '#62617C',
  link: '#2B29B8',
  button: '#0B0A5C',
  primary: '#0B0A5C',
  primaryRaised: 'rgba(255, 255, 255, 0.11)',
  onPrimary: '#FFFFFF',
  onPrimarySecondary: '#B4B2E0',
  onPrimaryNegative: '#FFB3AE',
  onPrimaryTransfer: '#A8DBFF',
  onPrimaryWarning: '#FFD98A',
  accent: '#C7FF70',
  onAccent: '#0B0A5C',
  progress: '#5CA41B',
  chartOutflow: '#0B0A5C',
  positive: '#2F6F0A',
  positiveTint: '#E9F9D2',
  negative: '#B42323',
  negativeTint: '#FDE8E8',
  onNegative: '#FFFFFF',
  warning: '#8A5200',
  warningTint: '#FFF1D1',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0B0B1A',
  surface: '#18182E',
  surfaceMuted: '#262643',
  surfaceRaised: '#40406B',
  divider: '#262643',
  track: '#262643',
  inactiveControl: '#66658A',
  scrim: 'rgba(0, 0, 0, 0.66)',
  text: '#F2F2FA',
  textSecondary: '#A3A2C0',
  link: '#B3B1FF',
  button: '#3D3AC9',
  primary: '#1F1D85',
  onPrimarySecondary: '#C3C1F0',
  chartOutflow: '#B3B1FF',
  positive: '#B2EE62',
  positiveTint: '#25351A',
  negative: '#FF9A94',
  negativeTint: '#40202A',
  onNegative: '#2B0B0B',
  warning: '#F5C869',
  warningTint: '#3B3017',
};

/** Tints are the same in both themes, so that a bill or container keeps its color. */
export const TINTS = {
  indigo: {background: '#E7E6FB', foreground: '#2B29B8'},
  blue: {background: '#DCEDFD', foreground: '#125C9E'},
  teal: {background: '#D5F3F2', foreground: '#0A6664'},
  green: {background: '#E3F5CC', foreground: '#2F6F0A'},
  amber: {background: '#FFEDC7', foreground: '#8A5200'},
  rose: {background: '#FCE2EC', foreground: '#A31D55'},
  red: {background: '#FDE8E8', foreground: '#B42323'},
  silver: {background: '#E2E4EA', foreground: '#414556'},
  copper: {background: '#F3D9C6', foreground: '#7C3D12'},
};

export type TintName = keyof typeof TINTS;

/** Fills of drawings and charts. They never carry text. */
export const GRAPHIC_COLORS = {
  green: '#7DBB2E',
  gold: '#F0A92B',
  teal: '#18A5A2',
  blue: '#3F9BE8',
  rose: '#E0558F',
};
