import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS, LIGHT_COLORS } from '@/constants/colors';
import { useTranslator } from '@/hooks/use-language';
import type { Uniform } from '@/lacrosse/uniform';
import type { Size } from '@/lib/geometry';

import { BrandMark } from '../BrandMark';
import { GraphicText, Jersey } from '../field';
import { IMAGE_SIZES } from './capture';

// In units of one pixel of the 1080-wide image.
const BAND_HEIGHT = 18;
const HEADER_HEIGHT = 180;
const FOOTER_HEIGHT = 76;
const MARGIN = 48;

const PALETTES = {
  poster: {
    background: FIXED_COLORS.brandDark,
    title: FIXED_COLORS.white,
    detail: FIXED_COLORS.brandLight,
  },
  handout: {
    background: LIGHT_COLORS.surface,
    title: LIGHT_COLORS.ink,
    detail: LIGHT_COLORS.inkMuted,
  },
};

export interface PosterCanvas extends Size {
  /** The layout length of one pixel of the 1080-wide image. */
  unit: number;
}

interface PosterProps {
  size: Size;
  kind: keyof typeof PALETTES;
  title: string;
  subtitle: string;
  uniform: Uniform;
  children: (canvas: PosterCanvas) => ReactNode;
}

/** The frame of every exported image: team colours, a heading, the content and the mark. */
export function Poster({
  size,
  kind,
  title,
  subtitle,
  uniform,
  children,
}: PosterProps): ReactElement {
  const t = useTranslator();
  const palette = PALETTES[kind];
  const unit = size.width / IMAGE_SIZES.standard.width;
  const width = size.width - 2 * MARGIN * unit;
  const height = size.height - (BAND_HEIGHT + HEADER_HEIGHT + FOOTER_HEIGHT) * unit;
  const headingWidth = width - 150 * unit;
  return (
    <View style={[styles.poster, size, { backgroundColor: palette.background }]}>
      <View style={[styles.band, { height: BAND_HEIGHT * unit }]}>
        <View style={{ flex: 3, backgroundColor: uniform.primary }} />
        <View style={{ flex: 1, backgroundColor: uniform.secondary }} />
      </View>
      <View style={[styles.header, { width, height: HEADER_HEIGHT * unit }]}>
        <View>
          <GraphicText
            text={title}
            size={70 * unit}
            color={palette.title}
            isHeavy
            maxWidth={headingWidth}
          />
          <GraphicText
            text={subtitle}
            size={34 * unit}
            color={palette.detail}
            maxWidth={headingWidth}
          />
        </View>
        <Jersey uniform={uniform} size={112 * unit} />
      </View>
      <View style={{ width, height }}>{children({ width, height, unit })}</View>
      <View style={[styles.footer, { width, height: FOOTER_HEIGHT * unit, gap: 6 * unit }]}>
        <BrandMark size={36 * unit} color={palette.detail} />
        <GraphicText text={t('common.appName')} size={24 * unit} color={palette.detail} isHeavy />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { alignItems: 'center', overflow: 'hidden' },
  band: { flexDirection: 'row', alignSelf: 'stretch' },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
