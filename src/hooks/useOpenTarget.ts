import { useServices } from './useServices';

/** Returns a function that opens a URL and resolves whether an app accepted it. */
export function useOpenTarget(): (url: string) => Promise<boolean> {
  const { targetOpener } = useServices();
  return url =>
    targetOpener.openUrl(url).then(
      () => true,
      () => false,
    );
}
