import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

/** A door ajar in a dark corridor. Fills its parent, and is the same in both themes. */
export function DoorwayScene({ fit = 'slice' }: { fit?: 'slice' | 'meet' }): ReactElement {
  // In a browser, gradient ids are shared by every SVG of the page.
  const id = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 600 400" preserveAspectRatio={`xMidYMid ${fit}`}>
        <Defs>
          <RadialGradient id={`${id}glow`}>
            <Stop offset={0} stopColor="#FFAE2B" stopOpacity={0.42} />
            <Stop offset={0.5} stopColor="#C96A10" stopOpacity={0.14} />
            <Stop offset={1} stopColor="#C96A10" stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={`${id}opening`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor="#FFAE2B" />
            <Stop offset={1} stopColor="#FFF0C9" />
          </LinearGradient>
          <LinearGradient id={`${id}beam`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor="#FFD27A" stopOpacity={0.9} />
            <Stop offset={0.45} stopColor="#FFAE2B" stopOpacity={0.3} />
            <Stop offset={1} stopColor="#FFAE2B" stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={600} height={400} fill="#0C0B0A" />
        <Ellipse cx={310} cy={200} rx={330} ry={200} fill={`url(#${id}glow)`} />
        <Path
          d="M0 222H228M372 222H600M30 238h80v46H30zM128 238h80v46h-80zM392 238h80v46h-80zM490 238h80v46h-80zM122 112h66v80h-66zM131 121h48v62h-48zM445 134v18l12 8"
          fill="none"
          stroke="#0C0B0A"
          strokeWidth={3}
        />
        <Circle cx={445} cy={152} r={28} fill="none" stroke="#0C0B0A" strokeWidth={4} />
        <Rect y={300} width={600} height={100} fill="#0C0B0A" opacity={0.7} />
        <Path d="M230 300V76H370V300Z" fill="#17110B" />
        <Path d="M242 300V88H358V300Z" fill={`url(#${id}opening)`} />
        <Path d="M300 300H358L520 400H300L326 316Z" fill={`url(#${id}beam)`} />
        <Path d="M242 88L326 74V316L242 300Z" fill="#1E160E" />
        <Path d="M326 74L331 76V314L326 316Z" fill="#A9650F" />
        <Path
          d="M254 104L310 97V168L254 170ZM254 228L310 233V292L254 283Z"
          fill="#150F09"
          stroke="#33240F"
          strokeWidth={1.5}
        />
        <Circle cx={305} cy={195} r={6.5} fill="#FFAE2B" />
        <Path d="M302.5 198H307.5L311 215H299Z" fill="#FFAE2B" />
      </Svg>
    </View>
  );
}
