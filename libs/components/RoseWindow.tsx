import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import {
  ROSE_WINDOW_CENTER_PATH,
  ROSE_WINDOW_RIM_PATH,
  ROSE_WINDOW_SECTOR_ANGLES,
  ROSE_WINDOW_SECTOR_PATH,
  ROSE_WINDOW_VIEW_BOX,
} from '../styles/roseWindowGeometry';

interface RoseWindowProps {
  size: number;
  color: string;
  style?: StyleProp<ViewStyle>;
}

export function RoseWindow({ size, color, style }: RoseWindowProps): ReactNode {
  return (
    <View aria-hidden style={style}>
      <Svg width={size} height={size} viewBox={ROSE_WINDOW_VIEW_BOX}>
        <G
          fill="none"
          stroke={color}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={ROSE_WINDOW_RIM_PATH} />
          <Path d={ROSE_WINDOW_CENTER_PATH} strokeWidth={2} />
          {ROSE_WINDOW_SECTOR_ANGLES.map(angle => (
            <Path
              key={angle}
              d={ROSE_WINDOW_SECTOR_PATH}
              transform={`rotate(${angle})`}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}
