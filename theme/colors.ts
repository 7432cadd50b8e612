import type {DocumentStatus} from '../logbook/documents/status';

export type Tone = 'neutral' | 'warning' | 'danger' | 'success';

export const STATUS_TONES: Record<DocumentStatus, Tone> = {
  expired: 'danger',
  expiring: 'warning',
  valid: 'success',
  noExpiry: 'neutral',
};

interface ToneColors {
  text: string;
  background: string;
}

export interface Colors {
  background: string;
  card: string;
  text: string;
  muted: string;
  /** Between rows. */
  divider: string;
  /** Around a field: at least 3:1 against the card. */
  outline: string;
  action: string;
  onAction: string;
  actionTint: string;
  error: string;
  tones: Record<Tone, ToneColors>;
}

/** The same by day and by night. Brass is legible only on navy. */
export const brand = {
  navy: '#0B2545',
  brass: '#D9A441',
  onNavy: '#FFFFFF',
  mutedOnNavy: '#B9C7D9',
  /** Behind the camera and a full-screen scan. */
  viewer: '#000000',
};

export const lightColors: Colors = {
  background: '#F3F5F8',
  card: '#FFFFFF',
  text: '#14212E',
  muted: '#55657A',
  divider: '#E1E6ED',
  outline: '#8492A5',
  action: '#0B5CAD',
  onAction: '#FFFFFF',
  actionTint: '#E3EEFA',
  error: '#A4161A',
  tones: {
    danger: {text: '#A4161A', background: '#FDE7E7'},
    warning: {text: '#7A4A00', background: '#FFEFC7'},
    success: {text: '#11643A', background: '#DFF4E7'},
    neutral: {text: '#4A5666', background: '#E8ECF1'},
  },
};

export const darkColors: Colors = {
  background: '#0C141D',
  card: '#16212E',
  text: '#E8EEF5',
  muted: '#9DACBE',
  divider: '#263444',
  outline: '#62748A',
  action: '#7DB8F5',
  onAction: '#0B2545',
  actionTint: '#17324F',
  error: '#FFB3AE',
  tones: {
    danger: {text: '#FFB3AE', background: '#4A1517'},
    warning: {text: '#FFD27A', background: '#43300A'},
    success: {text: '#8FE0B0', background: '#103523'},
    neutral: {text: '#C2CCD8', background: '#2A3645'},
  },
};

/** For whatever stands on the brand's navy, by day and by night. */
export const navyColors: Colors = {
  ...darkColors,
  background: brand.navy,
  card: brand.navy,
  text: brand.onNavy,
  muted: brand.mutedOnNavy,
  divider: '#2A4466',
  action: brand.brass,
  onAction: brand.navy,
  actionTint: '#1B3A61',
};
