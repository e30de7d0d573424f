import type { ledger as english } from '@/locales/en/ledger';

export const ledger: typeof english = {
  going: 'Asistencia',
  parts: {
    full: '{{label}}',
    deposit: '{{label}} (señal)',
    balance: '{{label}} (resto)',
  },
  methods: {
    cash: 'Efectivo',
    card: 'Tarjeta',
    bizum: 'Bizum',
    transfer: 'Transferencia',
    link: 'Enlace de pago',
    other: 'Otro',
  },
  statuses: {
    pending: 'Pendiente',
    declared: 'Declarado',
    validated: 'Validado',
    rejected: 'Rechazado',
    waived: 'Exento',
    returned: 'Devuelto',
  },
  attending: {
    yes: 'Asiste',
    unknown: 'En duda',
    no: 'No asiste',
    waiting: 'En espera',
  },
  roles: { organizer: 'Organiza', admin: 'Administra', guest: 'Participa' },
};
