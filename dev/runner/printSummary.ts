import type { Samples } from '@/dev/samples/seedSamples';

type Summary = { addresses: string[]; samples: Samples; logPath: string };

export function printSummary({ addresses, samples, logPath }: Summary): void {
  const lines = [
    '',
    'Brindalo is running at',
    ...addresses.map((address) => `  ${address}`),
    '',
    'Sample events',
    ...samples.events.map(({ code, title }) => `  ${code}  ${title}`),
    '',
    'Test logins',
    ...samples.logins.map(
      ({ label, email, password }) => `  ${email} / ${password}  (${label})`,
    ),
    '',
    `Emulator and function log: ${logPath}`,
    'Press Ctrl-C to stop.',
    '',
  ];
  console.log(lines.join('\n'));
}
