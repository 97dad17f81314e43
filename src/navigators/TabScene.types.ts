import type { ReactElement } from 'react';

export type TabSceneView = (props: { children: ReactElement }) => ReactElement;
