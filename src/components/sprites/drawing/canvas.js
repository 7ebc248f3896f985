import Svg, {Path} from 'react-native-svg';
import {flattenLayers} from './layers';

export const TILE_UNIT_COUNT = 64;

/**
 * Renders `drawing` in a square of `size` points and `unitCount` units.
 * x = 0 is the vertical centre line and y = 0 is the top edge.
 */
export function Canvas({drawing, size, unitCount = TILE_UNIT_COUNT}) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${-unitCount / 2} 0 ${unitCount} ${unitCount}`}
      aria-hidden>
      {flattenLayers(drawing).map((layer, index) => (
        <Path
          key={index}
          strokeLinecap="round"
          strokeLinejoin="round"
          {...layer}
        />
      ))}
    </Svg>
  );
}
