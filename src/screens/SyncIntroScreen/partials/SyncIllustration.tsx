import Svg, {Circle, G, Path, Rect} from 'react-native-svg';

import {GRAPHIC_COLORS, TINTS, useColors} from '@theme';

function Phone({transform}: {transform: string}) {
  const colors = useColors();
  return (
    <G transform={transform}>
      <Rect width={62} height={108} rx={13} fill={colors.button} />
      <Rect x={23} y={7} width={16} height={3} rx={1.5} fill={colors.onPrimarySecondary} />
      <Rect x={9} y={22} width={44} height={26} rx={5} fill={colors.accent} />
      <Circle cx={31} cy={35} r={6} fill={GRAPHIC_COLORS.green} />
      <Circle cx={16} cy={65} r={7} fill={GRAPHIC_COLORS.gold} />
      <Rect x={28} y={62} width={25} height={6} rx={3} fill={colors.onPrimarySecondary} />
      <Circle cx={16} cy={85} r={7} fill={TINTS.silver.background} />
      <Rect x={28} y={82} width={17} height={6} rx={3} fill={colors.onPrimarySecondary} />
    </G>
  );
}

export function SyncIllustration() {
  const colors = useColors();
  return (
    <Svg width={240} height={164} viewBox="0 0 240 164">
      <Circle cx={120} cy={82} r={80} fill={colors.link} opacity={0.09} />
      <Path
        d="M72 84h96"
        stroke={colors.link}
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray="0.1 7"
      />
      <Phone transform="translate(10 34) rotate(-7)" />
      <Phone transform="translate(168 26) rotate(7)" />
      <Circle cx={120} cy={84} r={23} fill={TINTS.indigo.foreground} />
      <Path d="M114 82v-4a6 6 0 0 1 12 0v4" fill="none" stroke={colors.accent} strokeWidth={3} />
      <Rect x={110} y={81} width={20} height={15} rx={4} fill={colors.accent} />
    </Svg>
  );
}
