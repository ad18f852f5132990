import type { RecordType } from '@erp/domain/core/records';
import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { createContext, use } from 'react';
import { useMember } from '../data/use-client';
import { afterPaint } from '../ui/after-paint';
import type { Press } from '../ui/touchable';
import { hrefOf, useFeatures, type Link, type Params } from './routes';

export const TABS = 'Tabs';

/** The screen being drawn. `closePane` is set when it stands beside its list. */
export const HereContext = createContext<{ link: Link; closePane?: () => void } | undefined>(undefined);

export function useGo() {
  const navigation = useNavigation();
  const { screens, menu, records } = useFeatures();
  const { may, sees } = useMember();
  const closePane = use(HereContext)?.closePane;

  const isTab = (link: Link) => menu.some((entry) => entry.group === 'tabs' && entry.to.name === link.name);
  const openable = (link: Link) =>
    screens.find((entry) => entry.name === link.name && may(entry.access) && entry.needs.every(sees));

  const push = (link: Link) =>
    navigation.dispatch(
      isTab(link)
        ? StackActions.popTo(TABS, { screen: link.name, params: link.params })
        : StackActions.push(link.name, link.params),
    );

  /** Spread onto a row, tile or button. It is empty when the role may not open that screen. */
  function to(link: Link | undefined): Press {
    const entry = link && openable(link);
    return entry ? { href: hrefOf(link), onPress: () => push(link), onPressIn: entry.code.loadAhead } : {};
  }
  const recordLink = (type: RecordType, id: string) => records[type]?.({ id });

  return {
    push,
    to,
    isTab,
    mayOpen: (link: Link) => openable(link) !== undefined,
    recordLink,
    toRecord: (type: RecordType, id: string) => to(recordLink(type, id)),
    replace: (link: Link) =>
      closePane || isTab(link) ? push(link) : navigation.dispatch(StackActions.replace(link.name, link.params)),
    back:
      closePane ??
      (() => (navigation.canGoBack() ? navigation.goBack() : navigation.dispatch(StackActions.replace(TABS)))),
    /** Keeps a filter or a period in the address, so that reloading and sharing keep it too. */
    setParams: (params: Params) => afterPaint(() => navigation.dispatch(CommonActions.setParams(params))),
  };
}
