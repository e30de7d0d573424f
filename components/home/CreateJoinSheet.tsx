import { useTranslation } from 'react-i18next';
import { StartTiles } from '@/components/home/StartTiles';
import { ScanRow } from '@/components/join/ScanRow';
import { Sheet } from '@/components/ui/Sheet';
import { useRootNavigation } from '@/hooks/useRootNavigation';

type CreateJoinSheetProps = { isOpen: boolean; onClose: () => void };

export function CreateJoinSheet({ isOpen, onClose }: CreateJoinSheetProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  function openScreen(routeName: 'CreateEvent' | 'Join' | 'Scan') {
    onClose();
    navigation.navigate(routeName);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('home.createOrJoin')}>
      <StartTiles onSelect={openScreen} />
      <ScanRow onPress={() => openScreen('Scan')} />
    </Sheet>
  );
}
