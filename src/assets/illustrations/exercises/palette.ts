export interface Tint {
  background: string;
  halo: string;
  ground: string;
  detail: string;
  /** Arrows and other marks that carry meaning. */
  accent: string;
  inset: string;
}

export interface SceneProps {
  tint: Tint;
}

export const TINTS = {
  sky: {
    light: {
      background: '#DDEEFC',
      halo: '#F1F8FF',
      ground: '#C3DFF6',
      detail: '#9CC8EE',
      accent: '#0068C9',
      inset: '#FFFFFF',
    },
    dark: {
      background: '#25435E',
      halo: '#345A7B',
      ground: '#1D364D',
      detail: '#4F7FA8',
      accent: '#9AD6FF',
      inset: '#C9DEF0',
    },
  },
  mint: {
    light: {
      background: '#D9F3EB',
      halo: '#F0FCF8',
      ground: '#BAE5D8',
      detail: '#8FD2BF',
      accent: '#0B7A67',
      inset: '#FFFFFF',
    },
    dark: {
      background: '#214A46',
      halo: '#30645E',
      ground: '#193B38',
      detail: '#488A80',
      accent: '#8FEBD8',
      inset: '#C6E4DC',
    },
  },
  lilac: {
    light: {
      background: '#E9E4FA',
      halo: '#F7F4FF',
      ground: '#D6CDF3',
      detail: '#BBADEA',
      accent: '#6546C4',
      inset: '#FFFFFF',
    },
    dark: {
      background: '#3D3862',
      halo: '#534D80',
      ground: '#302C50',
      detail: '#756CAD',
      accent: '#D2C5FF',
      inset: '#D6D0EE',
    },
  },
  peach: {
    light: {
      background: '#FDEBD9',
      halo: '#FFF8EF',
      ground: '#F7D8BA',
      detail: '#F0BE94',
      accent: '#B9501A',
      inset: '#FFFFFF',
    },
    dark: {
      background: '#523C47',
      halo: '#6E525C',
      ground: '#412F39',
      detail: '#96717A',
      accent: '#FFCBA1',
      inset: '#EBD8CF',
    },
  },
} satisfies Record<string, {light: Tint; dark: Tint}>;

export const COLOURS = {
  ink: '#2B2233',
  insetMark: '#35456B',
  blush: '#F0726B',
  linen: '#FFFDF8',
  linenShade: '#E4E1EC',
  wood: '#D9A066',
  woodShade: '#B57F49',
  leaf: '#4DB690',
  leafShade: '#2E9676',
  sun: '#FFCF5C',
  amber: '#F5A142',
  coral: '#F27D68',
  water: '#6FC3EE',
  shoe: '#F7F3EA',
  sole: '#8893A8',
};

/** A base colour, and a darker one for the parts that overlap it or lie behind it. */
export type ShadedColour = readonly [base: string, shade: string];

export type HairStyle = 'short' | 'bun' | 'bob' | 'curly';

export interface Person {
  skin: ShadedColour;
  top: ShadedColour;
  trousers: ShadedColour;
  hair: string;
  hairStyle: HairStyle;
}

export const PEOPLE = {
  coralTop: {
    skin: ['#F6C9A8', '#E5AC88'],
    top: ['#F58570', '#E06A56'],
    trousers: ['#5577C9', '#425FA8'],
    hair: '#7A4530',
    hairStyle: 'bun',
  },
  yellowTop: {
    skin: ['#B0764F', '#955E3B'],
    top: ['#FBC54E', '#E9A92E'],
    trousers: ['#2E9CA6', '#227E88'],
    hair: '#261C26',
    hairStyle: 'curly',
  },
  tealTop: {
    skin: ['#F2C2A2', '#DFA582'],
    top: ['#35B8A8', '#219A8C'],
    trousers: ['#6B7BA6', '#55638B'],
    hair: '#AEB4C2',
    hairStyle: 'short',
  },
  purpleTop: {
    skin: ['#DDA578', '#C68A5D'],
    top: ['#A085EA', '#8568D6'],
    trousers: ['#5670B8', '#435A9A'],
    hair: '#231D2E',
    hairStyle: 'bob',
  },
  blueTop: {
    skin: ['#BE855B', '#A36C45'],
    top: ['#4FA6F2', '#338ADB'],
    trousers: ['#66749C', '#515E83'],
    hair: '#261C26',
    hairStyle: 'short',
  },
  pinkTop: {
    skin: ['#F7D0B5', '#E6B394'],
    top: ['#EC83AC', '#D66794'],
    trousers: ['#6578C4', '#4F60A4'],
    hair: '#B7BBCB',
    hairStyle: 'bob',
  },
} satisfies Record<string, Person>;
