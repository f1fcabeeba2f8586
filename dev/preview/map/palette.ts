export const LIGHT_PALETTE = {
  land: '#E6EEE6',
  urban: '#E8ECF0',
  park: '#CDE7D0',
  water: '#B4D8EE',
  border: '#94A3B8',
  street: '#FFFFFF',
  road: '#FBE3A1',
  label: '#64748B',
  cityLabel: '#334155',
};

export type Palette = typeof LIGHT_PALETTE;

export const DARK_PALETTE: Palette = {
  land: '#16212C',
  urban: '#1A2436',
  park: '#173A32',
  water: '#10304D',
  border: '#64748B',
  street: '#2E3B53',
  road: '#5C5028',
  label: '#94A3B8',
  cityLabel: '#E2E8F0',
};
