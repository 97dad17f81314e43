import type { ComponentType, ReactNode } from 'react';
import type { Point } from '#domain/geo';
import type { Camera, Size } from '../../../utils/places/mapCamera';

export interface MapCanvasProps {
  /** The map moves whenever this is another object than the one that it last reported. */
  camera: Camera;
  size: Size;
  /** Where distances are measured from. */
  origin: Point | null;
  label: string;
  isInFront: boolean;
  /** The customer panned or zoomed, and the map has come to rest. */
  onGesture(camera: Camera): void;
  children: ReactNode;
}

export interface MarkerBox extends Size {
  /** From the top of the box to the spot that stands on the coordinate. */
  anchorY: number;
}

export interface MapMarkerProps extends Point {
  id: string;
  label: string;
  box: MarkerBox;
  /** Changes whenever the children would draw differently, since the phone's map keeps a picture of them. */
  look: string;
  layer: number;
  onPress?(): void;
  children: ReactNode;
}

export interface MapKit {
  isAvailable(): boolean;
  Canvas: ComponentType<MapCanvasProps>;
  Marker: ComponentType<MapMarkerProps>;
}
