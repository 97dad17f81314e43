import type { MapStyleElement } from 'react-native-maps';
import type { Palette } from '#domain/palette';

/** Streets and stations in the app's own colours, without the shops that would compete with the markers. */
export function googleMapStyle(colors: Palette): MapStyleElement[] {
  const paint = (featureType: string, elementType: string, color: string): MapStyleElement => ({
    featureType,
    elementType,
    stylers: [{ color }],
  });
  return [
    paint('all', 'geometry', colors.sunken),
    paint('all', 'labels.text.fill', colors.inkSoft),
    paint('all', 'labels.text.stroke', colors.paper),
    paint('road', 'geometry.fill', colors.card),
    paint('road', 'geometry.stroke', colors.line),
    paint('transit.line', 'geometry', colors.outline),
    paint('poi.park', 'geometry', colors.goodSoft),
    paint('water', 'geometry', colors.water),
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  ];
}
