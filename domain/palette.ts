const light = {
  paper: '#F6F1E7',
  card: '#FFFDF8',
  sunken: '#EAE2D2',
  ink: '#17233A',
  inkSoft: '#565E6E',
  line: '#DAD0BC',
  outline: '#857D6C',
  accent: '#BE2A26',
  onAccent: '#FFFFFF',
  accentSoft: '#F8E2DC',
  good: '#1D6644',
  goodSoft: '#DFEDDF',
  warn: '#7D5200',
  warnSoft: '#F8EBC8',
  pole: '#24508F',
  water: '#C3D3E4',
  scrim: '#0B0F16A6',
};

export type Palette = typeof light;

const dark: Palette = {
  paper: '#14181F',
  card: '#1E242E',
  sunken: '#2A323F',
  ink: '#F3EDE0',
  inkSoft: '#ADB4C0',
  line: '#363F4E',
  outline: '#7C8696',
  accent: '#FF8577',
  onAccent: '#1B0D0B',
  accentSoft: '#3D2424',
  good: '#7FD3A3',
  goodSoft: '#1B3328',
  warn: '#F0C466',
  warnSoft: '#392F16',
  pole: '#8FB4EE',
  water: '#111D31',
  scrim: '#000000B3',
};

/** The chain's colours, shared by the app, the console and the demo page. LOOK.md says what each is for. */
export const PALETTES = { light, dark };
