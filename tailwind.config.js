const {spacing: remSpacing} = require('tailwindcss/defaultTheme');

const POINTS_PER_REM = 16;

function convertRemToPoints(length) {
  return length.endsWith('rem')
    ? `${parseFloat(length) * POINTS_PER_REM}px`
    : length;
}

function createFontSize(fontSize, lineHeight) {
  return [fontSize, lineHeight].map(points => `${points / POINTS_PER_REM}rem`);
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // Spacing is in points and text in rem, so a larger text size scales only text.
    spacing: Object.fromEntries(
      Object.entries(remSpacing).map(([key, length]) => [
        key,
        convertRemToPoints(length),
      ]),
    ),
    fontSize: {
      caption: createFontSize(12, 16),
      secondary: createFontSize(14, 20),
      body: createFontSize(16, 22),
      // No line height: iOS draws a TextInput's text too low with one.
      input: '1rem',
      'input-heading': '1.125rem',
      'input-display': '3.25rem',
      heading: createFontSize(18, 24),
      lead: createFontSize(20, 28),
      headline: createFontSize(22, 28),
      title: createFontSize(28, 34),
      display: createFontSize(40, 48),
    },
    // One family per weight: Android selects an asset font by file name.
    fontFamily: {
      'rubik-regular': ['Rubik-Regular'],
      'rubik-medium': ['Rubik-Medium'],
      'rubik-semibold': ['Rubik-SemiBold'],
    },
    extend: {
      spacing: {target: '48px', button: '54px'},
      borderRadius: {card: '17px', field: '14px', tile: '12px', sheet: '26px'},
    },
  },
};
