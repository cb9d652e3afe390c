import type { ServiceContext } from '@/services/serviceContext';

/** Keeps the environment store current. Resolves once the connection type is known. */
export async function monitorEnvironment({ platform, environmentStore }: ServiceContext) {
  const { networkMonitor, foregroundMonitor } = platform;
  networkMonitor.subscribe((connectionType) => environmentStore.setState({ connectionType }));
  foregroundMonitor.subscribe((isForeground) => environmentStore.setState({ isForeground }));
  environmentStore.setState({
    connectionType: await networkMonitor.getConnectionType(),
    isForeground: foregroundMonitor.isForeground(),
  });
}
