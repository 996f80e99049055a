import type { Point } from '@burger/domain';
import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Marker, Polyline, type LatLng, type Region } from 'react-native-maps';
import Svg from 'react-native-svg';
import { BranchMarker, DriverMarker, MARKER_SIZE } from './markers';
import { KM_PER_DEGREE } from './projection';
import type { Camera, MapProps } from './scene';

const middle = { x: MARKER_SIZE / 2, y: MARKER_SIZE / 2 };

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

function toRegion(camera: Camera): Region {
  const degrees = camera.spanKm / KM_PER_DEGREE;
  return { ...toLatLng(camera), latitudeDelta: degrees, longitudeDelta: degrees };
}

function RoundMarker({ point, children }: { point: Point; children: ReactNode }): ReactNode {
  return (
    <Marker coordinate={toLatLng(point)} anchor={{ x: 0.5, y: 0.5 }}>
      <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
        {children}
      </Svg>
    </Marker>
  );
}

/** The phone's own map, as a view only: nothing is searched or routed through its provider. */
export function PhoneMap({
  camera,
  theme,
  label,
  zone,
  pin,
  onPinMoved,
  driver,
  route = [],
}: MapProps): ReactNode {
  const map = useRef<MapView>(null);
  const { colors } = theme;
  useEffect(() => map.current?.animateToRegion(toRegion(camera)), [camera]);
  const movePin = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void =>
    onPinMoved?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  return (
    <MapView
      ref={map}
      aria-label={label}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(camera)}
      userInterfaceStyle={theme.dark ? 'dark' : 'light'}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      // On Android a tap on a marker arrives here too, with the marker's own place.
      onPress={(event) => event.nativeEvent.action !== 'marker-press' && movePin(event)}
      onPoiClick={movePin}
    >
      {zone && (
        <Circle
          center={toLatLng(zone)}
          radius={zone.deliveryRadiusKm * 1000}
          strokeColor={colors.green}
          strokeWidth={2}
        />
      )}
      {/* Android's map loses the markers behind a child that comes and goes, so there an empty line stays. */}
      {(route.length > 0 || Platform.OS === 'android') && (
        <Polyline coordinates={route.map(toLatLng)} strokeColor={colors.green} strokeWidth={3} />
      )}
      {zone && (
        <RoundMarker point={zone}>
          <BranchMarker at={middle} colors={colors} />
        </RoundMarker>
      )}
      {pin && (
        <Marker
          coordinate={toLatLng(pin)}
          pinColor={colors.accent}
          draggable={onPinMoved !== undefined}
          onDragEnd={movePin}
        />
      )}
      {driver && (
        <RoundMarker point={driver}>
          <DriverMarker at={middle} heading={driver.heading} colors={colors} />
        </RoundMarker>
      )}
    </MapView>
  );
}
