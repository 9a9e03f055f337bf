import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  JetBrainsMono_700Bold,
};

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'JetBrainsMono_700Bold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

const { regular, semiBold, bold, mono } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: { fontFamily: bold, fontSize: 26 },
  title: { fontFamily: bold, fontSize: 18 },
  button: { fontFamily: bold, fontSize: 16 },
  strong: { fontFamily: semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: semiBold, fontSize: 12 },
  label: { fontFamily: semiBold, fontSize: 12, letterSpacing: 0.6, textTransform: 'uppercase' },
  number: { fontFamily: mono, fontSize: 15 },
  readout: { fontFamily: mono, fontSize: 24 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
