import type { Device } from '../native/device';
import type { ProjectServices } from '../projects/services';
import { createRequiredContext } from './required-context';

export const [DeviceContext, useDevice] = createRequiredContext<Device>('DeviceContext');

export const [ProjectServicesContext, useProjectServices] =
  createRequiredContext<ProjectServices>('ProjectServicesContext');
