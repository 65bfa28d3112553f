const light = {
  background: '#F2F2F7',
  surface: '#FFFFFF',
  /** Sheets, dialogs and whatever floats over a map. */
  raised: '#FFFFFF',
  /** The ground of a control. */
  fill: '#E7E7EC',
  /** The chosen segment, on `fill`. */
  selected: '#FFFFFF',
  knob: '#FFFFFF',
  separator: '#D9D9DE',
  scrim: 'rgba(0, 0, 0, 0.4)',
  text: '#111114',
  secondary: '#505058',
  accent: '#06662E',
  warning: '#784700',
  danger: '#A8131A',
  accentSoft: '#DFF5E5',
  warningSoft: '#FFF1D0',
  dangerSoft: '#FDE6E5',
  accentFill: '#34D15F',
  warningFill: '#FFC233',
  dangerFill: '#AD1219',
  onAccent: '#03200D',
  onWarning: '#261700',
  onDanger: '#FFFFFF',
  /** Bars, lines and switches: too light for text. */
  graphic: '#1A9E47',
  /** The followed trip, and other things that lie behind. */
  muted: '#85858B',
};

export type Colors = Readonly<typeof light>;

const dark: Colors = {
  background: '#000000',
  surface: '#1C1C1E',
  raised: '#242427',
  fill: '#323236',
  selected: '#5A5A60',
  knob: '#FFFFFF',
  separator: '#38383C',
  scrim: 'rgba(0, 0, 0, 0.6)',
  text: '#FFFFFF',
  secondary: '#B4B4BC',
  accent: '#4ADE73',
  warning: '#FFC94D',
  danger: '#FF968E',
  accentSoft: '#12301B',
  warningSoft: '#33270A',
  dangerSoft: '#3A1715',
  accentFill: '#34D15F',
  warningFill: '#FFC233',
  dangerFill: '#AD1219',
  onAccent: '#03200D',
  onWarning: '#261700',
  onDanger: '#FFFFFF',
  graphic: '#34D15F',
  muted: '#8E8E93',
};

/** The colours that text and icons may take. */
export type Ink =
  'text' | 'secondary' | 'accent' | 'warning' | 'danger' | 'onAccent' | 'onWarning' | 'onDanger';

export interface Theme {
  readonly dark: boolean;
  readonly colors: Colors;
  /** A `boxShadow` for what floats. */
  readonly shadow: string;
  /** The heatmap's lines, from seldom to often ridden. */
  readonly heat: readonly string[];
}

export const themes = {
  light: {
    dark: false,
    colors: light,
    shadow: '0 4px 16px rgba(0, 0, 0, 0.16)',
    heat: ['#F283B6', '#E6197A', '#A30D6B', '#4F0A52'],
  },
  dark: {
    dark: true,
    colors: dark,
    shadow: '0 4px 16px rgba(0, 0, 0, 0.5)',
    heat: ['#9C2A66', '#F0368E', '#FF9A62', '#FFF2B0'],
  },
} as const satisfies Record<string, Theme>;
