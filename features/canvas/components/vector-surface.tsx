import {
  memo,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useId,
} from "react";
import { StyleSheet } from "react-native";
import Animated, { type SharedValue, useAnimatedProps } from "react-native-reanimated";
import Svg, { ClipPath, Defs, G, Path, Rect } from "react-native-svg";
import { useStore } from "zustand";

import { SVG_PATH_UNIT_PX } from "@/engine/brush/path-writer";
import { getStrokeSvgPath } from "@/engine/brush/stroke-outline";
import { formatHexColor } from "@/engine/color/color-conversion";
import type { Stroke } from "@/engine/drawing/element";
import { formatSvgMatrix } from "@/engine/geometry/matrix";
import { getCanvasToScreenMatrix, type Viewport } from "@/engine/geometry/viewport";
import type { CanvasSurfaces } from "@/features/canvas/services/canvas-surfaces";
import { useDocument } from "@/store/editor-store";

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface CanvasSvgProps {
  readonly viewport: Viewport;
  readonly children: ReactNode;
}

/** An SVG root whose children are stroke outlines, clipped to the canvas. */
function CanvasSvg({ viewport, children }: CanvasSvgProps): ReactElement {
  const clipId = useId();
  const width = useDocument((state) => state.drawing.width);
  const height = useDocument((state) => state.drawing.height);
  return (
    <Svg {...viewport.screenSize} style={StyleSheet.absoluteFill}>
      <Defs>
        <ClipPath id={clipId}>
          <Rect width={width} height={height} />
        </ClipPath>
      </Defs>
      <G transform={formatSvgMatrix(getCanvasToScreenMatrix(viewport))}>
        <G clipPath={`url(#${clipId})`}>
          <G transform={`scale(${SVG_PATH_UNIT_PX})`}>{children}</G>
        </G>
      </G>
    </Svg>
  );
}

const StrokePath = memo(function StrokePath({ stroke }: { readonly stroke: Stroke }): ReactElement {
  return <Path d={getStrokeSvgPath(stroke)} fill={formatHexColor(stroke.color)} />;
});

function LivePath({ path }: { readonly path: SharedValue<string> }): ReactElement {
  return <AnimatedPath animatedProps={useAnimatedProps(() => ({ d: path.get() }))} />;
}

interface VectorSurfaceProps {
  readonly surfaces: CanvasSurfaces;
}

interface LiveStrokeProps extends VectorSurfaceProps {
  readonly viewport: Viewport;
}

/** A change of color renders only this group, and not the animated paths inside it. */
function LiveColorGroup({
  surfaces,
  children,
}: PropsWithChildren<VectorSurfaceProps>): ReactElement {
  return <G fill={useStore(surfaces.store, (state) => state.liveColor)}>{children}</G>;
}

const LiveStroke = memo(function LiveStroke({ surfaces, viewport }: LiveStrokeProps): ReactElement {
  return (
    <CanvasSvg viewport={viewport}>
      <LiveColorGroup surfaces={surfaces}>
        <LivePath path={surfaces.liveFinishedPath} />
        <LivePath path={surfaces.liveTailPath} />
      </LiveColorGroup>
    </CanvasSvg>
  );
});

/** The vector pass. The live stroke has its own root, because any change redraws a whole root. */
export function VectorSurface({ surfaces }: VectorSurfaceProps): ReactElement | null {
  const frame = useStore(surfaces.store, (state) => state.vectorFrame);

  useEffect(() => {
    if (frame) requestAnimationFrame(() => surfaces.confirmVectorFrame(frame));
  }, [frame, surfaces]);

  if (!frame) return null;
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { opacity: surfaces.vectorOpacity }]}>
      <CanvasSvg viewport={frame.viewport}>
        {frame.strokes.map((stroke) => (
          <StrokePath key={stroke.id} stroke={stroke} />
        ))}
      </CanvasSvg>
      <LiveStroke surfaces={surfaces} viewport={frame.viewport} />
    </Animated.View>
  );
}
