import { AppScreen } from '@/components/shell/AppScreen';

export function ResetPasswordScreen() {
  return <AppScreen title="ResetPassword" />;
}
