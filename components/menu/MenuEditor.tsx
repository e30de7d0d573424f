import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaErrors } from '@/components/forms/useSchemaErrors';
import { DishesEditor } from '@/components/menu/DishesEditor';
import { PdfEditor } from '@/components/menu/PdfEditor';
import { Banner } from '@/components/ui/Banner';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import {
  buildMenu,
  EMPTY_MENU,
  MENU_TYPES,
  type MenuType,
} from '@/domain/menu/menuContent';
import { getAppServices } from '@/lib/appServices';
import { removeUnsavedPdf } from '@/lib/menuPdf/removeUnsavedPdf';
import { menuSchema, type Menu } from '@/schemas/event';

type MenuEditorProps = {
  eventId: string;
  /** The published event's `menuPdfKey`, or `null` for a draft. Any other upload is removed when replaced. */
  savedPdfKey: string | null;
  value: Menu;
  /** Receives only the selected type's content, as typed; the caller parses it with `menuSchema`. */
  onChange: (value: Menu) => void;
  shouldShowErrors: boolean;
  /** Receives `true` during an upload, and after a failed one until it is retried or dismissed. */
  onBusyChange: (isBusy: boolean) => void;
};

const TYPE_ICONS = { dishes: 'list', pdf: 'file-text', link: 'link' } as const;

export function MenuEditor({
  eventId,
  savedPdfKey,
  value,
  onChange,
  shouldShowErrors,
  onBusyChange,
}: MenuEditorProps) {
  const { t } = useTranslation();
  const { fileStore } = getAppServices();
  const getError = useSchemaErrors(menuSchema, value, shouldShowErrors);
  // An empty menu has the type `none`, so the selection needs its own state.
  const [lastSelectedType, setLastSelectedType] = useState<MenuType>('dishes');
  // Retained so that selecting a type again restores its content.
  const [deselectedMenus, setDeselectedMenus] = useState<Menu[]>([]);
  const selectedType =
    value.menuType === 'none' ? lastSelectedType : value.menuType;

  const removeDeselectedUploads = useEffectEvent(() => {
    for (const { menuPdfKey } of deselectedMenus)
      removeUnsavedPdf(menuPdfKey, savedPdfKey);
  });
  useEffect(() => () => removeDeselectedUploads(), []);

  function selectType(menuType: MenuType) {
    const menus = [buildMenu(selectedType, value), ...deselectedMenus].filter(
      (menu) => menu.menuType !== 'none',
    );
    setDeselectedMenus(menus.filter((menu) => menu.menuType !== menuType));
    setLastSelectedType(menuType);
    onChange(menus.find((menu) => menu.menuType === menuType) ?? EMPTY_MENU);
  }

  function changeContent(content: Partial<Menu>) {
    setLastSelectedType(selectedType);
    onChange(buildMenu(selectedType, content));
  }

  function changePdf(menuPdfKey: string | null) {
    removeUnsavedPdf(value.menuPdfKey, savedPdfKey);
    changeContent({ menuPdfKey });
  }

  return (
    <Stack gap="lg">
      <SegmentedControl
        label={t('menu.typeLabel')}
        options={MENU_TYPES.filter(
          (menuType) => menuType !== 'pdf' || fileStore,
        ).map((menuType) => ({
          value: menuType,
          label: t(`menu.types.${menuType}`),
          icon: TYPE_ICONS[menuType],
        }))}
        value={selectedType}
        onChange={selectType}
      />
      {deselectedMenus.map(
        ({ menuType }) =>
          menuType !== 'none' && (
            <Banner key={menuType} message={t(`menu.omitted.${menuType}`)} />
          ),
      )}
      {selectedType === 'dishes' && (
        <DishesEditor
          dishes={value.dishes}
          onChange={(dishes) => changeContent({ dishes })}
          shouldShowErrors={shouldShowErrors}
        />
      )}
      {selectedType === 'pdf' && fileStore && (
        <PdfEditor
          fileStore={fileStore}
          eventId={eventId}
          pdfKey={value.menuPdfKey}
          onChange={changePdf}
          onBusyChange={onBusyChange}
        />
      )}
      {selectedType === 'link' && (
        <TextField
          label={t('menu.link.label')}
          placeholder="https://"
          hint={t('menu.link.hint')}
          icon="link"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          value={value.menuUrl ?? ''}
          onChangeText={(menuUrl) => changeContent({ menuUrl: menuUrl.trim() })}
          error={getError('menuUrl')}
        />
      )}
    </Stack>
  );
}
