import Svg, {Circle, G, Rect} from 'react-native-svg';

import {GRAPHIC_COLORS, TINTS, useColors} from '@theme';

export function WalletIllustration() {
  const colors = useColors();
  return (
    <Svg width={180} height={164} viewBox="0 0 180 164">
      <Circle cx={90} cy={82} r={80} fill={colors.link} opacity={0.09} />
      <Rect
        x={34}
        y={24}
        width={94}
        height={56}
        rx={8}
        fill={GRAPHIC_COLORS.green}
        transform="rotate(-11 81 52)"
      />
      <G transform="rotate(7 99 56)">
        <Rect x={52} y={28} width={94} height={56} rx={8} fill={colors.accent} />
        <Circle cx={98} cy={52} r={11} fill={GRAPHIC_COLORS.green} />
      </G>
      <Rect x={24} y={60} width={132} height={80} rx={16} fill={colors.button} />
      <Rect x={114} y={86} width={48} height={28} rx={12} fill={TINTS.indigo.foreground} />
      <Circle cx={130} cy={100} r={5} fill={colors.accent} />
      <Circle cx={20} cy={130} r={18} fill={GRAPHIC_COLORS.gold} />
      <Circle cx={20} cy={130} r={12} fill="none" stroke={TINTS.amber.background} strokeWidth={2} />
    </Svg>
  );
}
