import { type ReactElement, useId } from "react";
import Svg, { ClipPath, Defs, G, Line, Pattern, Rect } from "react-native-svg";
import type { ChartColumn } from "@/components/usage/usage-view";
import { usePalette } from "@/design-system/theme";
import type { Accent } from "@/design-system/tokens";

const EDGE_HEIGHT = 2;
// Leaves room for the outline of the selected bar.
const INSET = 2;
const HEADROOM_RATIO = 1.12;
const HATCH_SPACING = 7;

type Props = {
  columns: ChartColumn[];
  quantity: "litres" | "heatingMinutes";
  accent: Accent;
  width: number;
  height: number;
  /** The scale never ends below this, so that a small amount does not fill its bar. */
  minScale: number;
  selectedKey: string | null;
  referenceValue?: number | null;
};

/** Draws only: its parent handles touches and describes the values. */
export function BarChart(props: Props): ReactElement {
  const { columns, quantity, accent, width, height, referenceValue } = props;
  const palette = usePalette();
  const id = useId().replace(/\W/g, "");
  const values = columns.map((column) => column[quantity]);
  const scale = Math.max(props.minScale, referenceValue ?? 0, ...values) * HEADROOM_RATIO;
  const trackHeight = height - 2 * INSET;
  const pitch = width / columns.length;
  const gap = pitch > 20 ? 5 : 2.5;
  const getY = (value: number): number =>
    height - INSET - Math.max(2 * EDGE_HEIGHT, (value / scale) * trackHeight);
  const bars = columns.map((column, index) => ({
    column,
    track: {
      x: index * pitch + gap / 2,
      y: INSET,
      width: Math.max(0, pitch - gap),
      height: trackHeight,
      rx: Math.min(10, pitch / 3.5),
    },
  }));
  const selectedTrack = bars.find(({ column }) => column.key === props.selectedKey)?.track;

  return (
    <Svg aria-hidden width={width} height={height} pointerEvents="none">
      <Defs>
        <Pattern
          id={`hatch${id}`}
          width={HATCH_SPACING}
          height={HATCH_SPACING}
          patternUnits="userSpaceOnUse"
          patternTransform="rotate(45)"
        >
          <Line y2={HATCH_SPACING} stroke={palette.divider} strokeWidth={HATCH_SPACING} />
        </Pattern>
        <ClipPath id={`tracks${id}`}>
          {bars.map(({ column, track }) => (
            <Rect key={column.key} {...track} />
          ))}
        </ClipPath>
      </Defs>
      {bars.map(({ column, track }) => (
        <Rect
          key={column.key}
          {...track}
          fill={column.state === "gap" ? `url(#hatch${id})` : palette.background}
          fillOpacity={column.state === "outside" ? 0.4 : 1}
          stroke={column.isAway ? palette.textSubtle : "none"}
          strokeDasharray="2 3"
        />
      ))}
      <G clipPath={`url(#tracks${id})`}>
        {bars
          .filter(({ column }) => column[quantity] > 0)
          .map(({ column, track }) => {
            const level = { x: track.x, y: getY(column[quantity]), width: track.width };
            return (
              <G key={column.key}>
                <Rect {...level} height={height - level.y} fill={palette.fill[accent]} />
                <Rect {...level} height={EDGE_HEIGHT} fill={palette.edge[accent]} />
              </G>
            );
          })}
      </G>
      {referenceValue ? (
        <Line
          x2={width}
          y1={getY(referenceValue)}
          y2={getY(referenceValue)}
          stroke={palette.textPrimary}
          strokeOpacity={0.55}
          strokeDasharray="5 4"
        />
      ) : null}
      {selectedTrack && (
        <Rect {...selectedTrack} fill="none" stroke={palette.textPrimary} strokeWidth={2} />
      )}
    </Svg>
  );
}
