export const LIGHT_COLORS = {
  background: '#FFFFFF',
  groupedBackground: '#FAF6EA',
  card: '#FFFFFF',
  paper: '#FFF9D6',
  field: '#F2EFE8',
  border: '#E9E1C6',
  controlBorder: '#857A69',
  text: '#2B2018',
  textMuted: '#6B5F54',
  accent: '#FF8800',
  onAccent: '#2B2018',
  accentText: '#9E4D00',
  accentSoft: '#FFE2B8',
  success: '#357A35',
  onSuccess: '#FFFFFF',
  successSoft: '#E9F4D9',
  danger: '#B3261E',
  dangerSoft: '#FDE7E3',
  toast: '#3A2D23',
  onToast: '#FFFFFF',
  toastAction: '#FFB866',
  scrim: 'rgba(43, 32, 24, 0.4)',
};

export const DARK_COLORS = {
  background: '#1D2530',
  groupedBackground: '#161C25',
  card: '#2A3442',
  paper: '#232C38',
  field: '#344051',
  border: '#3B4758',
  controlBorder: '#98A3B3',
  text: '#F6F1E4',
  textMuted: '#B4BDCA',
  accent: '#FF8800',
  onAccent: '#2B2018',
  accentText: '#FFB055',
  accentSoft: '#553D22',
  success: '#86CC7E',
  onSuccess: '#16240F',
  successSoft: '#2C4136',
  danger: '#FF9E94',
  dangerSoft: '#4A2B2C',
  toast: '#F6F1E4',
  onToast: '#2B2018',
  toastAction: '#9E4D00',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

/** Colours of drawn objects, which are the same in both colour schemes. */
export const ART_COLORS = {
  outline: '#5B4636',
  label: '#FFF9D6',
  labelText: '#4A382A',
  wood: '#EBC48E',
  firefly: '#FFF6A8',
};

/** Grass by colour scheme and day phase. */
export const GRASS_COLORS = {
  light: {
    day: {base: '#B9DE8F', checker: '#B2D886', tuft: '#8DBF62'},
    dusk: {base: '#CBD487', checker: '#C4CD7E', tuft: '#A1AE5C'},
    night: {base: '#6E9F88', checker: '#689981', tuft: '#54836D'},
  },
  dark: {
    day: {base: '#6C9A5E', checker: '#669458', tuft: '#517D47'},
    dusk: {base: '#7A8B55', checker: '#748550', tuft: '#5E6E40'},
    night: {base: '#43685A', checker: '#3F6355', tuft: '#5B8570'},
  },
};
