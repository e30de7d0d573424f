import { Banner } from '@/components/ui/Banner';

type ErrorBannerProps = { message: string | null | undefined };

/** Renders nothing without a `message`. */
export function ErrorBanner({ message }: ErrorBannerProps) {
  return message ? <Banner tone="danger" message={message} /> : null;
}
