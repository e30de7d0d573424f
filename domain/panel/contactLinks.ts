// Contact values are written by their owner's client, so neither may add parameters or dial codes to its link.

export function buildPhoneLink(phone: string): string {
  return `tel:${phone.replace(/[^+\d]/g, '')}`;
}

export function buildEmailLink(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
