import {
  Canvas,
  Circle,
  DashPathEffect,
  Group,
  LinearGradient,
  Path,
} from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, getTintColor } from '@/constants/colors';
import { useAppTheme } from '@/hooks/useAppTheme';
import { buildLinePath, type ChartLayout, type Marker } from '@/lib/charts/line-chart';

interface LineChartCanvasProps {
  layout: ChartLayout;
  selectedIndex: number;
}

// Skia renders the canvas's children in its own React root, where the theme context is absent.
interface MarkerDotProps {
  marker: Marker;
  colors: Colors;
  isSelected?: boolean;
}

function MarkerDot({ marker, colors, isSelected = false }: MarkerDotProps): ReactElement {
  const color = marker.isHighlighted ? colors.warning : colors.weight;
  const radius = isSelected ? 6 : 3.5;
  return (
    <Group>
      {isSelected && <Circle cx={marker.x} cy={marker.y} r={12} color={getTintColor(color)} />}
      <Circle cx={marker.x} cy={marker.y} r={radius + 1.5} color={colors.surface} />
      <Circle cx={marker.x} cy={marker.y} r={radius} color={color} />
    </Group>
  );
}

export function LineChartCanvas({ layout, selectedIndex }: LineChartCanvasProps): ReactElement {
  const { colors } = useAppTheme();
  const { bounds, markers, showsMarkers } = layout;
  const selectedMarker = markers[selectedIndex];

  return (
    <Canvas style={styles.canvas}>
      <Path path={layout.areaPath}>
        <LinearGradient
          start={{ x: 0, y: bounds.top }}
          end={{ x: 0, y: bounds.bottom }}
          colors={[`${colors.weight}4D`, `${colors.weight}00`]}
        />
      </Path>
      <Path path={layout.gridPath} style="stroke" strokeWidth={1} color={colors.outline}>
        <DashPathEffect intervals={[3, 4]} />
      </Path>
      <Group style="stroke" strokeWidth={showsMarkers ? 3 : 2} strokeCap="round" strokeJoin="round">
        <Path path={layout.linePath} color={colors.weight} />
        {layout.highlightPaths.map((path, index) => (
          <Path key={index} path={path} color={colors.warning} />
        ))}
      </Group>
      {showsMarkers &&
        markers.map((marker, index) => <MarkerDot key={index} marker={marker} colors={colors} />)}
      {selectedMarker && (
        <Group>
          <Path
            path={buildLinePath([selectedMarker, { x: selectedMarker.x, y: bounds.bottom }])}
            style="stroke"
            strokeWidth={1}
            color={colors.outline}
          />
          <MarkerDot isSelected marker={selectedMarker} colors={colors} />
        </Group>
      )}
    </Canvas>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });
