import { use } from 'react';

import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
