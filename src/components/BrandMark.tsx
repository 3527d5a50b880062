import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import mark from '@/assets/mark.json';

/** The Stickside mark: a stick head cradling a ball. The app icons are rendered from the same data. */
export function BrandMark({ size, color }: { size: number; color: string }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <G
        transform={mark.transform}
        fill="none"
        stroke={color}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {mark.strokes.map(({ path, width }) => (
          <Path key={path} d={path} strokeWidth={width} />
        ))}
        <Path d={mark.ball.path} fill={mark.ball.color} stroke="none" />
      </G>
    </Svg>
  );
}
