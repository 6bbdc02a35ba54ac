import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Polyline} from 'react-native-svg';
import {colors} from '../../theme';

const SIDE = 100;
// About 100 m, so that a few steps are not blown up to fill the view.
const SMALLEST_SPAN_DEGREES = 0.001;

const extent = values => {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return {middle: (min + max) / 2, span: max - min};
};

/** Centres the lines in a square, north up, in true proportion. */
function project(lines, margin) {
  const [[originLat, originLng]] = lines[0];
  const squeeze = Math.cos((originLat * Math.PI) / 180);
  const east = lng => (((lng - originLng + 540) % 360) - 180) * squeeze;
  const all = lines.flat();
  const x = extent(all.map(([, lng]) => east(lng)));
  const y = extent(all.map(([lat]) => lat));
  const scale =
    (SIDE - 2 * margin) / Math.max(x.span, y.span, SMALLEST_SPAN_DEGREES);
  return lines.map(line =>
    line.map(([lat, lng]) => [
      SIDE / 2 + (east(lng) - x.middle) * scale,
      SIDE / 2 - (lat - y.middle) * scale,
    ]),
  );
}

/** A route with no map beneath it. `thumbnail` suits a small square. */
export const PlainTrace = ({lines, thumbnail}) => {
  const drawn = project(lines, thumbnail ? 16 : 12);
  const [endX, endY] = drawn.at(-1).at(-1);
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIDE} ${SIDE}`}>
        {drawn.map((line, index) => (
          <Polyline
            key={index}
            points={line.join(' ')}
            fill="none"
            stroke={colors.onDark}
            strokeWidth={thumbnail ? 3.5 : 1.1}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
        {!thumbnail && (
          <Circle
            cx={endX}
            cy={endY}
            r={2.4}
            fill={colors.brand}
            stroke={colors.onDark}
            strokeWidth={1}
          />
        )}
      </Svg>
    </View>
  );
};
