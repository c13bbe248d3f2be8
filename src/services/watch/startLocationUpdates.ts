import type { ServiceDependencies } from '../serviceDependencies';

export function startLocationUpdates({ devices, stores }: ServiceDependencies): Promise<void> {
  const { t } = stores.settings.getState().translator;
  return devices.fixSource.startBackgroundUpdates({
    title: t('notification.serviceTitle'),
    body: t('notification.serviceBody'),
  });
}
