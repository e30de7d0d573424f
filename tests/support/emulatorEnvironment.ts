import { EMULATOR_ENVIRONMENT } from '@/dev/emulatorSettings';

Object.assign(process.env, EMULATOR_ENVIRONMENT);
