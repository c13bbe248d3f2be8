import type { ServiceDependencies } from '../serviceDependencies';

export function startLocationUpdates({ devices, settings }: ServiceDependencies): Promise<void> {
  const { t } = settings.getTranslator();
  return devices.fixSource.startBackgroundUpdates({
    title: t('notification.serviceTitle'),
    body: t('notification.serviceBody'),
  });
}
