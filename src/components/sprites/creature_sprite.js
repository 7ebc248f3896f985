import Svg, {Ellipse} from 'react-native-svg';
import {ART_COLORS} from '../../theme/colors';

export function CreatureSprite({size}) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Ellipse
        cx={32}
        cy={42}
        rx={13}
        ry={16}
        fill={ART_COLORS.label}
        stroke={ART_COLORS.outline}
        strokeWidth={2}
      />
    </Svg>
  );
}
