import type { TabSceneView } from './TabScene.types';

/** A phone detaches the tabs that are not in front. */
export const TabScene: TabSceneView = ({ children }) => children;
