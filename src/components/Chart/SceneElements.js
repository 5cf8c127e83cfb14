// A scene is `{ paths, positions }`, each keyed by element id. These elements draw a plain scene
// directly, and follow a scene in a shared value on the UI thread without rendering again.
import { StyleSheet, View } from 'react-native';
import Animated, {
  isSharedValue,
  useAnimatedProps,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});

/** An element with no position in the scene is outside the viewport. */
function getPositionStyle(position) {
  'worklet';
  return {
    opacity: position ? 1 : 0,
    transform: [
      { translateX: position?.x ?? 0 },
      { translateY: position?.y ?? 0 },
      { rotate: `${position?.rotation ?? 0}rad` },
    ],
  };
}

function AnimatedScenePath({ scene, id, ...props }) {
  const animatedProps = useAnimatedProps(() => ({ d: scene.get().paths[id] ?? '' }));
  return <AnimatedPath animatedProps={animatedProps} {...props} />;
}

function AnimatedSceneView({ scene, id, style, ...props }) {
  const positionStyle = useAnimatedStyle(() => getPositionStyle(scene.get().positions[id]));
  return <Animated.View style={[styles.origin, style, positionStyle]} {...props} />;
}

export function ScenePath({ scene, id, ...props }) {
  const pathProps = { testID: `chart-path-${id}`, fill: 'none', strokeLinejoin: 'round', ...props };
  if (isSharedValue(scene)) return <AnimatedScenePath scene={scene} id={id} {...pathProps} />;
  return <Path d={scene.paths[id]} {...pathProps} />;
}

export function SceneView({ scene, id, style, children }) {
  const viewProps = { testID: `chart-view-${id}`, children };
  if (isSharedValue(scene)) {
    return <AnimatedSceneView scene={scene} id={id} style={style} {...viewProps} />;
  }
  return (
    <View style={[styles.origin, style, getPositionStyle(scene.positions[id])]} {...viewProps} />
  );
}

/** Holds ScenePaths, and clips them to the plot. */
export function SceneCanvas({ plot, children }) {
  return (
    <Svg width={plot.width} height={plot.height} style={styles.origin}>
      {children}
    </Svg>
  );
}
