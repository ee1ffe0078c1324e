import type { Services } from '../../libs/common/services';
import { backupFileReader } from './backupFileReader';
import { clock } from './clock';
import { exporter } from './exporter';
import { generateId } from './generateId';
import { getCountryCode } from './getCountryCode';
import { haptics } from './haptics';
import { createStorage } from './storage';

export function createDeviceServices(): Services {
  return {
    storage: createStorage(),
    exporter,
    backupFileReader,
    clock,
    haptics,
    generateId,
    getCountryCode,
  };
}
