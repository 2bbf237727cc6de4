import Svg, {Circle, Path, Rect} from 'react-native-svg';

import {useColors} from '@theme';

/** The drawing of assets/logo.svg. */
export function Logo({size = 72}: {size?: number}) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 72 72">
      <Rect width={72} height={72} rx={20} fill={colors.accent} />
      <Path
        d="M18 22h29l11 11v13a4 4 0 0 1-4 4H18a4 4 0 0 1-4-4V26a4 4 0 0 1 4-4z"
        fill={colors.onAccent}
      />
      <Path d="M47 22l11 11h-8a3 3 0 0 1-3-3z" fill={colors.progress} />
      <Circle cx={34} cy={36} r={7} fill={colors.accent} />
    </Svg>
  );
}
