import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@/types/routes';

export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
