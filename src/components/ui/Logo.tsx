import Svg, { Path, Rect } from 'react-native-svg';
import { fixedColors } from '../../config/theme';

type Props = { size: number };

export default function Logo({ size }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={20} fill={fixedColors.primary} />
      <Path
        d="M48 22a19 19 0 0 1 19 19c0 13-13 25-19 35-6-10-19-22-19-35a19 19 0 0 1 19-19zm0 12a7 7 0 1 0 0 14 7 7 0 0 0 0-14z"
        fill={fixedColors.onPrimary}
        fillRule="evenodd"
      />
      <Path
        d="M22.5 27a29 29 0 0 0 0 28M73.5 27a29 29 0 0 1 0 28"
        fill="none"
        stroke={fixedColors.onPrimary}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
