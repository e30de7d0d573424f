import type { Menu } from '@/schemas/event';

export const MENU_TYPES = ['dishes', 'pdf', 'link'] as const;
export type MenuType = (typeof MENU_TYPES)[number];

export const EMPTY_MENU: Menu = {
  menuType: 'none',
  dishes: [],
  menuPdfKey: null,
  menuUrl: null,
};

/** Returns a menu with only the content of `menuType`; its type is `none` if that content is empty. */
export function buildMenu(
  menuType: MenuType,
  { dishes = [], menuPdfKey, menuUrl }: Partial<Menu>,
): Menu {
  if (menuType === 'dishes' && dishes.length > 0)
    return { ...EMPTY_MENU, menuType, dishes };
  if (menuType === 'pdf' && menuPdfKey)
    return { ...EMPTY_MENU, menuType, menuPdfKey };
  if (menuType === 'link' && menuUrl)
    return { ...EMPTY_MENU, menuType, menuUrl };
  return EMPTY_MENU;
}
