import type { LucideIcon } from 'lucide-react';
import * as icons from 'lucide-react';
import type { ComponentType } from 'react';
import { strings } from '../utils/strings';

export interface ConsolePage {
  path: string;
  Screen: ComponentType;
  /** Pages are for admins unless they say so. The server checks each request too. */
  staff?: true;
  /** Present on the pages that the navigation lists, in this order. */
  tab?: { label: string; icon: LucideIcon };
}

const { nav } = strings.common;

export const PAGES: ConsolePage[] = [
  // desk and stores go here
  // import and models go here
  // the rest go here
];
