import { useIsFocused } from '@react-navigation/native';
import type { TabSceneView } from './TabScene.types';

/** In a browser the other tabs stay in the page, where the keyboard would otherwise reach their controls. */
export const TabScene: TabSceneView = ({ children }) => (
  <div inert={!useIsFocused()} style={{ display: 'contents' }}>
    {children}
  </div>
);
