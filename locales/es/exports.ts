import type { exports as english } from '@/locales/en/exports';

export const exports: typeof english = {
  reminder: {
    group: {
      answer:
        'Aún faltan algunas respuestas. Si falta la tuya, es solo un minuto.',
      payment:
        'Aún quedan pagos pendientes. Si ya has pagado, márcalo para que podamos comprobarlo.',
    },
    deadline: {
      answer: 'Puedes responder hasta {{deadline}}.',
      payment: 'El próximo pago vence {{deadline}}.',
    },
    partyAnswer: 'Aún nos faltan tus respuestas.',
    partyPayment:
      'Tienes {{amount}} por pagar. Tu referencia de pago es {{reference}}.',
    overdue: 'Fuera de plazo: {{amount}}.',
    linkIntro: {
      answer: 'Responde aquí:',
      payment: 'Mira cómo pagar y márcalo como pagado aquí:',
    },
  },
  personalLink:
    '{{emoji}} {{title}}\nEste es tu enlace personal. Sirve una sola vez, hasta el {{time}}, así que no lo reenvíes:\n{{link}}',
  sheet: {
    everyone: 'En total',
    heading_one: '{{label}} · {{count}} persona',
    heading_other: '{{label}} · {{count}} personas',
    unassigned: 'Sin asignar',
    noAnswer: 'Sin respuesta',
    prices: 'Precios',
    total: 'Total',
    moreNames: '{{names}} y {{count}} más',
    groupBy: 'Agrupar por',
    noGrouping: 'Solo totales',
    contents: 'Qué incluir',
    questions: 'Preguntas',
    includePrices: 'Incluir los precios',
    privacy:
      'Los nombres solo se ven aquí. La hoja impresa o compartida no los lleva.',
    sharedAs: 'Se comparte como «{{text}}»',
    headcountOnly:
      'Añade una pregunta, como el plato principal o las alergias, para ver algo más que el total de personas.',
    print: 'Imprimir',
    share: 'Compartir como texto',
    printFailed:
      'No se ha podido imprimir la hoja. Vuelve a intentarlo o compártela como texto.',
    emptyTitle: 'Aún no asiste nadie',
    emptyMessage:
      'La hoja se rellena según los invitados confirman y responden.',
  },
};
