import { AppScreen } from '@/components/shell/AppScreen';

export function AnswerScreen() {
  return <AppScreen title="Answer" />;
}
