import type { LucideIcon } from 'lucide-react';
import * as icons from 'lucide-react';
import type { ComponentType } from 'react';
import type { Operator } from '#domain/api/operators';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { ChainScreen } from '../screens/chain/ChainScreen';
import { DeskScreen } from '../screens/desk/DeskScreen';
import { DrawScreen } from '../screens/draw/DrawScreen';
import { RulesScreen } from '../screens/draw/RulesScreen';
import { FeedbackScreen } from '../screens/feedback/FeedbackScreen';
import { FeedKeysScreen } from '../screens/feedKeys/FeedKeysScreen';
import { GuideScreen } from '../screens/guide/GuideScreen';
import { HolidaysScreen } from '../screens/holidays/HolidaysScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { ModelsScreen } from '../screens/models/ModelsScreen';
import { OverviewScreen } from '../screens/overview/OverviewScreen';
import { PeopleScreen } from '../screens/people/PeopleScreen';
import { NewStoreScreen, StoreEditorScreen } from '../screens/stores/StoreEditorScreen';
import { StoresScreen } from '../screens/stores/StoresScreen';
import { VouchersScreen } from '../screens/vouchers/VouchersScreen';
import type { common } from '../utils/strings/en';

export interface ConsolePage {
  path: string;
  Screen: ComponentType;
  /** Pages are for admins unless they say so. The server checks each request too. */
  staff?: true | 'ofSeveralStores';
  /** Present on the pages that the navigation lists, in this order. */
  tab?: { name: keyof typeof common.nav; icon: LucideIcon };
}

export const isOpenTo = ({ role, storeIds }: Operator, { staff }: ConsolePage): boolean =>
  role === 'admin' || staff === true || (staff === 'ofSeveralStores' && storeIds.length > 1);

export const PAGES: ConsolePage[] = [
  {
    path: 'overview',
    Screen: OverviewScreen,
    staff: 'ofSeveralStores',
    tab: { name: 'overview', icon: icons.LayoutList },
  },
  { path: 'desk', Screen: DeskScreen, staff: true, tab: { name: 'desk', icon: icons.Armchair } },
  { path: 'stores', Screen: StoresScreen, tab: { name: 'stores', icon: icons.Store } },
  { path: 'stores/new', Screen: NewStoreScreen },
  { path: 'stores/:id', Screen: StoreEditorScreen },
  { path: 'holidays', Screen: HolidaysScreen, tab: { name: 'holidays', icon: icons.CalendarDays } },
  { path: 'import', Screen: ImportScreen, tab: { name: 'import', icon: icons.FileUp } },
  { path: 'feed-keys', Screen: FeedKeysScreen, tab: { name: 'feedKeys', icon: icons.KeyRound } },
  { path: 'models', Screen: ModelsScreen, tab: { name: 'models', icon: icons.Images } },
  { path: 'draw', Screen: DrawScreen, tab: { name: 'draw', icon: icons.Dices } },
  { path: 'draw/rules', Screen: RulesScreen },
  { path: 'draw/:month', Screen: DrawScreen },
  { path: 'vouchers', Screen: VouchersScreen, staff: true, tab: { name: 'vouchers', icon: icons.Ticket } },
  {
    path: 'feedback',
    Screen: FeedbackScreen,
    staff: true,
    tab: { name: 'feedback', icon: icons.MessageSquareText },
  },
  { path: 'people', Screen: PeopleScreen, tab: { name: 'people', icon: icons.Users } },
  { path: 'settings', Screen: ChainScreen, tab: { name: 'chain', icon: icons.Settings } },
  { path: 'activity', Screen: ActivityScreen, tab: { name: 'activity', icon: icons.History } },
  { path: 'guide', Screen: GuideScreen, staff: true },
];
