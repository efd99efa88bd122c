import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { WheatStalk } from '@/components/illustrations/WheatStalk';
import {
  DAY_SCENE_COLORS,
  NIGHT_SCENE_COLORS,
  OBJECT_COLORS,
  SILHOUETTE_COLOR,
} from '@/constants/illustration-colors';
import { useAppTheme } from '@/hooks/useAppTheme';

// Each zero-length segment is drawn as a dot by its round line cap.
const BRIGHT_STARS_PATH =
  'M189 104h.1M119 171h.1M332 115h.1M87 191h.1M312 275h.1M58 68h.1M295 124h.1M30 250h.1M352 205h.1';
const FAINT_STARS_PATH =
  'M102 68h.1M221 115h.1M136 143h.1M345 60h.1M376 73h.1M320 135h.1M52 214h.1M369 243h.1M24 130h.1M250 52h.1M160 36h.1M70 128h.1M262 158h.1';
const CLOUDS_PATH =
  'M38 168a14 14 0 0 1 6-27 21 21 0 0 1 40-5 16 16 0 0 1 16 32ZM282 122a11 11 0 0 1 5-21 17 17 0 0 1 32-4 13 13 0 0 1 12 25Z';

/** Fills the space that it is given. The ground blends into the screen background below it. */
export function SignInScene({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { colors, dark: isDark } = useAppTheme();
  const { disc, hill, wheat } = isDark ? NIGHT_SCENE_COLORS : DAY_SCENE_COLORS;
  return (
    <LinearGradient
      aria-hidden
      colors={[colors.headerGradientStart, colors.headerGradientEnd]}
      style={[styles.scene, style]}
    >
      <Svg
        viewBox="0 0 390 430"
        preserveAspectRatio="xMidYMax slice"
        width="100%"
        height="100%"
        style={styles.drawing}
      >
        {isDark ? <Stars /> : <Path d={CLOUDS_PATH} fill={OBJECT_COLORS.paper} />}
        <Circle cx={195} cy={290} r={132} fill={disc} opacity={isDark ? 0.1 : 0.25} />
        <Circle cx={195} cy={290} r={100} fill={disc} />
        <Path d="M0 372c70-32 150-24 230-4s130 34 160-18v80H0Z" fill={hill} />
        <WheatStalk color={wheat} transform="translate(30 416) rotate(-7)" />
        <WheatStalk color={wheat} transform="translate(60 436) rotate(5)" />
        <WheatStalk color={wheat} transform="translate(333 424) rotate(-3)" />
        <WheatStalk color={wheat} transform="translate(362 414) rotate(7) scale(1.15)" />
        <RabbitSilhouette eyeColor={disc} />
        <Path d="M0 420q195-58 390 0v12H0Z" fill={colors.background} />
      </Svg>
    </LinearGradient>
  );
}

function Stars(): ReactElement {
  return (
    <G stroke={OBJECT_COLORS.paper} strokeLinecap="round">
      <Path d={BRIGHT_STARS_PATH} strokeWidth={3} opacity={0.7} />
      <Path d={FAINT_STARS_PATH} strokeWidth={2} opacity={0.45} />
    </G>
  );
}

function RabbitSilhouette({ eyeColor }: { eyeColor: string }): ReactElement {
  return (
    <G fill={SILHOUETTE_COLOR}>
      <Ellipse cx={202} cy={252} rx={9.5} ry={33} transform="rotate(-20 202 252)" />
      <Ellipse cx={222} cy={248} rx={9.5} ry={33} transform="rotate(3 222 248)" />
      <Ellipse cx={226} cy={297} rx={28} ry={21} transform="rotate(18 226 297)" />
      <Ellipse cx={182} cy={356} rx={48} ry={44} />
      <Ellipse cx={214} cy={347} rx={24} ry={48} />
      <Ellipse cx={226} cy={390} rx={18} ry={8} />
      <Circle cx={132} cy={376} r={14} />
      <Circle cx={233} cy={293} r={3} fill={eyeColor} />
    </G>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, minHeight: 260 },
  // The 1 dp offset covers the seam that pixel rounding leaves below the ground.
  drawing: { position: 'absolute', top: 1 },
});
