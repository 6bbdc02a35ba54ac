import {useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {Polyline, PROVIDER_GOOGLE} from 'react-native-maps';
import {colors} from '../../theme';

const EDGE = 40;
const FIT = {
  edgePadding: {top: EDGE, right: EDGE, bottom: EDGE, left: EDGE},
  animated: false,
};
const CLOSEST_ZOOM = 18;

const paint = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{color}],
});
const DARK_MAP = [
  paint('all', 'geometry', colors.darkTile),
  paint('all', 'labels.text.fill', colors.onDarkMuted),
  paint('all', 'labels.text.stroke', colors.darkPanel),
  paint('road', 'geometry', colors.muted),
  paint('water', 'geometry', colors.darkPanel),
  {elementType: 'labels.icon', stylers: [{visibility: 'off'}]},
];

/** A route on Google's map, kept in view. */
export const GoogleTrace = ({lines}) => {
  const map = useRef(null);
  const [ready, setReady] = useState(false);
  const paths = useMemo(
    () =>
      lines.map(line =>
        line.map(([latitude, longitude]) => ({latitude, longitude})),
      ),
    [lines],
  );

  useEffect(() => {
    if (ready) {
      map.current.fitToCoordinates(paths.flat(), FIT);
    }
  }, [ready, paths]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      customMapStyle={DARK_MAP}
      initialRegion={{
        ...paths[0][0],
        latitudeDelta: 0.01,
        longitudeDelta: 0.01,
      }}
      maxZoomLevel={CLOSEST_ZOOM}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setReady(true)}
      style={StyleSheet.absoluteFill}>
      {paths.map((path, index) => (
        <Polyline
          key={index}
          coordinates={path}
          strokeColor={colors.onDark}
          strokeWidth={3}
        />
      ))}
    </MapView>
  );
};
